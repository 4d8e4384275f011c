import type { BillableItem, OrderItem, OrderLine } from '@mizan/domain/api/orders';
import { toSkuKey } from '@mizan/domain/arabicText';
import { shippingService } from '@mizan/domain/billableItems';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { productMatches } from '../../db/schema/orders';
import { products, type ProductRow } from '../../db/schema/products';
import { addProduct } from '../products/saveProduct';

const productBySku = prepared((db) =>
  db
    .select()
    .from(products)
    .where(and(eq(products.companyId, param('companyId')), eq(products.skuKey, param('skuKey')))),
);

const productByMatch = prepared((db) =>
  db
    .select(getTableColumns(products))
    .from(productMatches)
    .innerJoin(products, eq(products.id, productMatches.productId))
    .where(
      and(
        eq(productMatches.connectionId, param('connectionId')),
        eq(productMatches.siteKey, param('siteKey')),
      ),
    ),
);

/** What a site calls a product: its SKU or, with none, its name. */
export function siteKeyOf({ sku, name }: OrderItem): string {
  return sku ? `sku:${toSkuKey(sku)}` : `name:${name}`;
}

/** The product with the item's SKU, or else the one that a user matched it to. */
export function withProduct(
  { db, company }: Context,
  connectionId: string,
  item: BillableItem,
): OrderLine {
  const bySku = productBySku(db).get({ companyId: company.id, skuKey: toSkuKey(item.sku) });
  const known = ifBillable(bySku, item);
  if (known) return { ...item, product: known, isKnownSku: true };

  const matched = productByMatch(db).get({ connectionId, siteKey: siteKeyOf(item) });
  return { ...item, product: ifBillable(matched, item), isKnownSku: false };
}

function ifBillable(product: ProductRow | undefined, item: BillableItem): OrderLine['product'] {
  if (!product || product.archived || (item.isShipping && !product.isService)) return null;
  return { id: product.id, name: product.name, taxCategory: product.taxCategory };
}

/** Staff convert orders but add no products, so the service is there before they need it. */
export function provideShippingService(context: Context): void {
  const { db, company } = context;
  if (productBySku(db).get({ companyId: company.id, skuKey: shippingService.sku })) return;
  addProduct(context, { ...shippingService, unit: 'طلب', cost: 0, price: 0, isService: true });
}
