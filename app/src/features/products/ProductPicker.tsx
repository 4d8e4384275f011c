import type { Product } from '@mizan/domain/api/products';
import type { ReactNode } from 'react';
import type { ProductGroup } from '../../data/replica/products';
import { Sheet } from '../../ui/Sheet';
import { ProductList } from './ProductList';
import { strings } from './strings';

interface Props {
  branchId: string | undefined;
  group?: ProductGroup;
  priceOf?: (product: Product) => number | undefined;
  onPick(product: Product): void;
  onClose(): void;
}

export function ProductPicker({ branchId, group, priceOf, onPick, onClose }: Props): ReactNode {
  function pick(product: Product): void {
    onClose();
    onPick(product);
  }

  return (
    <Sheet isTall title={strings.pick} onClose={onClose}>
      <ProductList branchId={branchId} group={group} priceOf={priceOf} onPress={pick} />
    </Sheet>
  );
}
