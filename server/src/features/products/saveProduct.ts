import { tidyNumber } from '@mizan/domain/addresses';
import type { Product, ProductChanges, ProductInput } from '@mizan/domain/api/products';
import { toLatinDigits, toSearchText, toSkuKey } from '@mizan/domain/arabicText';
import { canEditProducts } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { markLevelsOf } from '../../books/lowStock';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { products, type ProductRow } from '../../db/schema/products';
import { requirePermission } from '../../db/scope';
import {
  findProduct,
  findProductByBarcode,
  findProductBySku,
  getProduct,
  hasEverHadStock,
} from './queries';

type LookupColumns = Pick<ProductRow, 'sku' | 'skuKey' | 'barcode' | 'searchText'>;

const insertProduct = preparedInsert(products);

export function addProduct(context: Context, { id = newId(), ...input }: ProductInput): Product {
  requirePermission(context, canEditProducts);
  const columns = lookupColumns(input);
  requireFreeCodes(context, columns, id);

  insertProduct(context.db, { ...input, ...columns, id, companyId: context.company.id });
  recordChange(context, 'product', id);
  return getProduct(context, id);
}

export function changeProduct(context: Context, changes: ProductChanges, id: string): Product {
  requirePermission(context, canEditProducts);
  const product = { ...findProduct(context, id), ...changes };
  const columns = lookupColumns(product);
  requireFreeCodes(context, columns, id);
  if (product.isService && hasEverHadStock(context, id)) throw new Refusal('productHasMoves');

  context.db
    .update(products)
    .set({ ...changes, ...columns })
    .where(eq(products.id, id))
    .run();
  markLevelsOf(context, product);
  recordChange(context, 'product', id);
  return getProduct(context, id);
}

function lookupColumns(product: Pick<ProductInput, 'sku' | 'name' | 'barcode'>): LookupColumns {
  const { sku, name } = product;
  const barcode = tidyNumber(product.barcode) ?? null;
  return {
    sku: toLatinDigits(sku),
    skuKey: toSkuKey(sku),
    barcode,
    searchText: toSearchText(name, sku, barcode),
  };
}

function requireFreeCodes(context: Context, { sku, barcode }: LookupColumns, ownId: string): void {
  const isOther = (product: ProductRow | undefined): boolean => !!product && product.id !== ownId;
  if (isOther(findProductBySku(context, sku))) throw new Refusal('skuTaken', { sku: 'skuTaken' });
  if (barcode && isOther(findProductByBarcode(context, barcode))) {
    throw new Refusal('barcodeTaken', { barcode: 'barcodeTaken' });
  }
}
