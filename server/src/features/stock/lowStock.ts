import type { Page } from '@mizan/domain/api/paging';
import type { LowStock, StockQuery } from '@mizan/domain/api/stock';
import { and, count, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { products, stockLevels } from '../../db/schema/products';
import { requireBranch } from '../../db/scope';
import { matchesSearch, type Condition } from '../../db/sql';
import { listOwnBranches } from '../branches/queries';

/** The number of rows in the list: a product counts once for each branch where it is low. */
export function countLowStock(context: Context, branchId?: string): number {
  const counted = context.db
    .select({ levels: count() })
    .from(stockLevels)
    .where(isLowIn(context, branchId))
    .get();
  return counted?.levels ?? 0;
}

/** What ran low last comes first. */
export function listLowStock(context: Context, query: StockQuery): Page<LowStock> {
  const { seq, lowSince, productId, branchId, qty } = stockLevels;
  const { sku, name, unit, reorderLevel } = products;
  const paging = pageBy(stockLevels, 'lowSince', 'desc', query);
  const rows = context.db
    .select({ seq, lowSince, item: { productId, branchId, qty, sku, name, unit, reorderLevel } })
    .from(stockLevels)
    .innerJoin(products, eq(products.id, productId))
    .where(
      and(
        isLowIn(context, query.branchId),
        matchesSearch(products.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(
    rows.map((row) => ({ ...row, lowSince: row.lowSince ?? '' })),
    (row) => ({ ...row.item, id: String(row.seq) }),
  );
}

function isLowIn(context: Context, branchId: string | undefined): Condition {
  const asked = branchId ? [requireBranch(context, branchId)] : listOwnBranches(context, {}).items;
  const openIds = asked.filter(({ archived }) => !archived).map(({ id }) => id);
  return and(inArray(stockLevels.branchId, openIds), isNotNull(stockLevels.lowSince));
}
