import type { Product } from '@mizan/domain/api/products';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import type { ProductGroup } from '../../data/replica/products';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { leftToRight, useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useProducts } from './queries';
import { stockChip } from './stockChip';
import { strings } from './strings';

interface Props {
  /** Whose stock to show. Undefined sums the user's branches. */
  branchId: string | undefined;
  /** Undefined lists all that are not archived. */
  group?: ProductGroup;
  onPress(product: Product): void;
  filters?: ReactNode;
  nextStep?: EmptyStateProps['nextStep'];
}

export function ProductList({ branchId, group, onPress, filters, nextStep }: Props): ReactNode {
  const format = useFormat();
  const [search, setSearch] = useState('');

  return (
    <List
      from={useProducts(search, group)}
      controls={
        <ListControls search={{ label: strings.search, value: search, onChange: setSearch }}>
          {filters}
        </ListControls>
      }
      isFiltered={search !== '' || group !== undefined}
      empty={{ glyph: Package, title: strings.empty, hint: strings.emptyHint, nextStep }}
      renderItem={(product) => (
        <ListRow
          title={product.name}
          details={[leftToRight(product.sku)]}
          amount={product.price}
          chip={stockChip(product, branchId, format)}
          onPress={() => onPress(product)}
        />
      )}
    />
  );
}
