import type { Product, ProductChanges, ProductInput } from '@mizan/domain/api/products';
import { toLatinDigits, toSearchText, toSkuKey } from '@mizan/domain/arabicText';
import { canEditProducts } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, ne } from 'drizzle-orm';
import { markLevelsOf } from '../../books/lowStock';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { products, type ProductRow } from '../../db/schema/products';
import { inScope, requirePermission } from '../../db/scope';
import { findProduct, getProduct, hasEverHadStock } from './queries';

export function addProduct(context: Context, { id = newId(), ...input }: ProductInput): Product {
  requirePermission(context, canEditProducts);
  requireFreeSku(context, input.sku, id);

  context.db
    .insert(products)
    .values({ ...input, ...lookupColumns(input), id, companyId: context.company.id })
    .run();
  recordChange(context, 'product', id);
  return getProduct(context, id);
}

export function changeProduct(context: Context, changes: ProductChanges, id: string): Product {
  requirePermission(context, canEditProducts);
  const product = { ...findProduct(context, id), ...changes };
  requireFreeSku(context, product.sku, id);
  if (product.isService && hasEverHadStock(context, id)) throw new Refusal('productHasMoves');

  context.db
    .update(products)
    .set({ ...changes, ...lookupColumns(product) })
    .where(eq(products.id, id))
    .run();
  markLevelsOf(context, product);
  recordChange(context, 'product', id);
  return getProduct(context, id);
}

function lookupColumns({
  sku,
  name,
}: Pick<Product, 'sku' | 'name'>): Pick<ProductRow, 'sku' | 'skuKey' | 'searchText'> {
  return { sku: toLatinDigits(sku), skuKey: toSkuKey(sku), searchText: toSearchText(name, sku) };
}

function requireFreeSku(context: Context, sku: string, ownId: string): void {
  const other = context.db
    .select({ id: products.id })
    .from(products)
    .where(
      and(inScope(context, products), eq(products.skuKey, toSkuKey(sku)), ne(products.id, ownId)),
    )
    .get();
  if (other) throw new Refusal('skuTaken', { sku: 'skuTaken' });
}
