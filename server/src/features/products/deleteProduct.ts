import type { Product } from '@mizan/domain/api/products';
import { canEditProducts } from '@mizan/domain/permissions';
import { eq } from 'drizzle-orm';
import { markLevelsOf } from '../../books/lowStock';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { deleteIfUnused } from '../../db/deleteIfUnused';
import { products, type ProductRow } from '../../db/schema/products';
import { requirePermission } from '../../db/scope';
import { findProduct, hasEverHadStock, toProduct } from './queries';

/** A product with history is archived instead. The answer's `archived` says which happened. */
export function deleteProduct(context: Context, id: string): Product {
  requirePermission(context, canEditProducts);
  const product = findProduct(context, id);
  if (hasEverHadStock(context, id) || !deleteIfUnused(context.db, products, id)) {
    return setArchived(context, product, true);
  }

  recordChange(context, 'product', id);
  return toProduct(context, { ...product, archived: false });
}

export function restoreProduct(context: Context, id: string): Product {
  requirePermission(context, canEditProducts);
  return setArchived(context, findProduct(context, id), false);
}

function setArchived(context: Context, row: ProductRow, archived: boolean): Product {
  const product = { ...row, archived };
  context.db.update(products).set({ archived }).where(eq(products.id, product.id)).run();
  markLevelsOf(context, product);
  recordChange(context, 'product', product.id);
  return toProduct(context, product);
}
