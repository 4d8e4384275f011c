import type { Product } from '@mizan/domain/api/products';
import type { ReactNode } from 'react';
import { Sheet } from '../../ui/Sheet';
import { ProductList } from './ProductList';
import { strings } from './strings';

interface Props {
  branchId: string | undefined;
  onPick(product: Product): void;
  onClose(): void;
}

export function ProductPicker({ branchId, onPick, onClose }: Props): ReactNode {
  function pick(product: Product): void {
    onClose();
    onPick(product);
  }

  return (
    <Sheet isTall title={strings.pick} onClose={onClose}>
      <ProductList branchId={branchId} onPress={pick} />
    </Sheet>
  );
}
