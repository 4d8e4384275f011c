import type { Page } from '@mizan/domain/api/paging';
import type { Product, ProductQuery } from '@mizan/domain/api/products';
import { toSkuKey } from '@mizan/domain/arabicText';
import { canSeeCost, canUseBranch } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { products, stockLevels, type ProductRow } from '../../db/schema/products';
import { inScope, requireInScope } from '../../db/scope';
import { matchesSearch } from '../../db/sql';

const productById = prepared((db) =>
  db
    .select()
    .from(products)
    .where(eq(products.id, param('id'))),
);

const productByCode = (code: 'skuKey' | 'barcode') =>
  prepared((db) =>
    db
      .select()
      .from(products)
      .where(and(eq(products.companyId, param('companyId')), eq(products[code], param('code')))),
  );
const productBySku = productByCode('skuKey');
const productByBarcode = productByCode('barcode');

const levelsOfProduct = prepared((db) =>
  db
    .select({ branchId: stockLevels.branchId, qty: stockLevels.qty })
    .from(stockLevels)
    .where(eq(stockLevels.productId, param('id'))),
);

export function findProduct(context: Context, id: string): ProductRow {
  return requireInScope(context, productById(context.db).get({ id }));
}

export function findProductBySku({ db, company }: Context, sku: string): ProductRow | undefined {
  return productBySku(db).get({ companyId: company.id, code: toSkuKey(sku) });
}

export function findProductByBarcode(
  { db, company }: Context,
  code: string,
): ProductRow | undefined {
  return productByBarcode(db).get({ companyId: company.id, code });
}

export function getProduct(context: Context, id: string): Product {
  return toProduct(context, findProduct(context, id));
}

export function hasEverHadStock({ db }: Context, id: string): boolean {
  return levelsOfProduct(db).get({ id }) !== undefined;
}

export function listProducts(context: Context, query: ProductQuery): Page<Product> {
  const paging = pageBy(products, 'name', 'asc', query);
  const rows = context.db
    .select()
    .from(products)
    .where(
      and(
        inScope(context, products),
        eq(products.archived, query.archived === 'true'),
        matchesSearch(products.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, (row) => toProduct(context, row));
}

export function toProduct({ db, actor }: Context, row: ProductRow): Product {
  const { seq, companyId, skuKey, searchText, stockQty, stockValue, cost, ...product } = row;
  const levels = levelsOfProduct(db).all({ id: row.id });
  return {
    ...product,
    cost: canSeeCost(actor) ? cost : undefined,
    stock: levels.filter(({ branchId }) => canUseBranch(actor, branchId)),
  };
}
