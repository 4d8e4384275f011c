import type { Product } from '@mizan/domain/api/products';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { stockOf } from '../../data/replica/products';
import type { ChipLook } from '../../ui/Chip';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { leftToRight, useFormat, type Format } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useProducts } from './queries';
import { strings } from './strings';

interface Props {
  /** Whose stock to show. Undefined sums the user's branches. */
  branchId: string | undefined;
  onPress(product: Product): void;
  filters?: ReactNode;
  nextStep?: EmptyStateProps['nextStep'];
}

export function ProductList({ branchId, onPress, filters, nextStep }: Props): ReactNode {
  const format = useFormat();
  const [search, setSearch] = useState('');

  return (
    <List
      from={useProducts(search)}
      controls={
        <ListControls search={{ label: strings.search, value: search, onChange: setSearch }}>
          {filters}
        </ListControls>
      }
      isFiltered={search !== ''}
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

export function stockChip(
  product: Product,
  branchId: string | undefined,
  format: Format,
): ChipLook {
  if (product.isService) return { label: strings.service, tone: 'info' };
  const qty = stockOf(product, branchId);
  const label = qty === 0 ? strings.outOfStock : `${format.quantity(qty)} ${product.unit}`;
  if (qty <= 0) return { label, tone: 'danger' };
  return { label, tone: qty <= product.reorderLevel ? 'warning' : 'muted' };
}
