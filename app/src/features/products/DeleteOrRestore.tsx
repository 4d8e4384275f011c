import type { Product } from '@mizan/domain/api/products';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { common } from '../../ui/strings';
import { useDeleteProduct, useRestoreProduct } from './queries';
import { strings } from './strings';

const deleteQuestion = {
  title: strings.deleteTitle,
  message: strings.deleteMessage,
  confirmLabel: common.delete,
  isDestructive: true,
};

export function DeleteOrRestore({ product }: { product: Product }): ReactNode {
  const navigation = useAppNavigation();
  const deleteProduct = useDeleteProduct(product.id);
  const restoreProduct = useRestoreProduct(product.id);

  async function deleteAndLeave(): Promise<void> {
    const { archived } = await deleteProduct();
    if (!archived) navigation.goBack();
  }

  if (product.archived) {
    return <ActionButton look="secondary" label={strings.restore} action={restoreProduct} />;
  }
  return (
    <ActionButton
      look="danger"
      label={strings.delete}
      question={deleteQuestion}
      action={deleteAndLeave}
    />
  );
}
