import type { Product } from '@mizan/domain/api/products';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { findProductByCode, type ProductGroup } from '../../data/replica/products';
import { useWorkspace } from '../../data/workspace';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { leftToRight, useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { ScanOnceButton } from '../barcodes/CameraButton';
import { useProducts } from './queries';
import { stockChip } from './stockChip';
import { strings } from './strings';

interface Props {
  /** Whose stock to show. Undefined sums the user's branches. */
  branchId: string | undefined;
  /** Undefined lists all that are not archived. */
  group?: ProductGroup;
  /** The amount in each row, which is by default the selling price. */
  priceOf?: (product: Product) => number | undefined;
  onPress(product: Product): void;
  /** A code from the camera or a scanner then presses its product. */
  scans?: boolean;
  filters?: ReactNode;
  nextStep?: EmptyStateProps['nextStep'];
}

export function ProductList({
  branchId,
  group,
  priceOf = (product) => product.price,
  onPress,
  scans,
  filters,
  nextStep,
}: Props): ReactNode {
  const format = useFormat();
  const { database } = useWorkspace();
  const [search, setSearch] = useState('');

  async function pressScanned(code: string): Promise<void> {
    const product = await findProductByCode(database, code);
    setSearch(product ? '' : code);
    if (product) onPress(product);
  }
  const scanning = scans && {
    onSubmit: pressScanned,
    end: <ScanOnceButton onScan={pressScanned} />,
  };

  return (
    <List
      from={useProducts(search, group)}
      controls={
        <ListControls
          search={{ label: strings.search, value: search, onChange: setSearch, ...scanning }}
        >
          {filters}
        </ListControls>
      }
      isFiltered={search !== '' || group !== undefined}
      empty={{
        glyph: Package,
        title: strings.empty,
        hint: nextStep ? strings.addFirstHint : strings.emptyHint,
        nextStep,
      }}
      renderItem={(product) => (
        <ListRow
          title={product.name}
          details={[leftToRight(product.sku)]}
          amount={priceOf(product)}
          chip={stockChip(product, branchId, format)}
          onPress={() => onPress(product)}
        />
      )}
    />
  );
}
