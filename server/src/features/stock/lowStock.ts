import type { Page } from '@mizan/domain/api/paging';
import type { LowStock, StockQuery } from '@mizan/domain/api/stock';
import { sumOf } from '@mizan/domain/money';
import { and, count, eq, exists, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { products, stockLevels } from '../../db/schema/products';
import { requireBranch } from '../../db/scope';
import { matchesSearch, type Condition } from '../../db/sql';
import { listOwnBranches } from '../branches/queries';
import { findProduct } from '../products/queries';

const lowInBranch = prepared((db) =>
  db
    .select({ levels: count() })
    .from(stockLevels)
    .where(and(eq(stockLevels.branchId, param('id')), isNotNull(stockLevels.lowSince))),
);

/** The number of rows in the list: a product counts once for each branch where it is low. */
export function countLowStock(context: Context, branchId?: string): number {
  return sumOf(
    openBranchIds(context, branchId),
    (id) => lowInBranch(context.db).get({ id })?.levels ?? 0,
  );
}

/** What ran low last comes first. */
export function listLowStock(context: Context, query: StockQuery): Page<LowStock> {
  const paging = pageBy(stockLevels, 'lowSince', 'desc', query);
  const levels = context.db
    .select()
    .from(stockLevels)
    .where(
      and(
        inArray(stockLevels.branchId, openBranchIds(context, query.branchId)),
        isNotNull(stockLevels.lowSince),
        productMatches(context, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all()
    .map((level) => ({ ...level, lowSince: level.lowSince ?? '' }));

  return paging.toPage(levels, ({ seq, productId, branchId, qty }) => {
    const { sku, name, unit, reorderLevel } = findProduct(context, productId);
    return { id: String(seq), productId, branchId, qty, sku, name, unit, reorderLevel };
  });
}

// Not a join, with which SQLite sorts every low row before it takes a page.
function productMatches({ db }: Context, search: string | undefined): Condition {
  const matches = matchesSearch(products.searchText, search);
  const isThisProduct = eq(products.id, stockLevels.productId);
  return matches && exists(db.select().from(products).where(and(isThisProduct, matches)));
}

function openBranchIds(context: Context, branchId: string | undefined): string[] {
  const asked = branchId ? [requireBranch(context, branchId)] : listOwnBranches(context, {}).items;
  return asked.filter(({ archived }) => !archived).map(({ id }) => id);
}
