import type { Page } from '@mizan/domain/api/paging';
import type {
  StockCount,
  StockCountLine,
  StockCountQuery,
  StockCountSummary,
} from '@mizan/domain/api/stockCounts';
import { canSeeCost } from '@mizan/domain/permissions';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { products } from '../../db/schema/products';
import { stockCountLines, stockCounts, type StockCountRow } from '../../db/schema/stockCounts';
import { inScope, requireInScope } from '../../db/scope';
import { matchesSearch } from '../../db/sql';
import { compareWithBooks } from './compare';

export function findCount(context: Context, id: string): StockCountSummary {
  const row = context.db.select().from(stockCounts).where(eq(stockCounts.id, id)).get();
  return toSummary(requireInScope(context, row));
}

export function getCount(context: Context, id: string): StockCount {
  const count = findCount(context, id);
  const lines = readLines(context, count)
    .sort((first, second) => Number(first.difference === 0) - Number(second.difference === 0))
    .map((line) => (canSeeCost(context.actor) ? line : { ...line, value: undefined }));
  return { ...count, lines };
}

export function readLines(context: Context, count: StockCountSummary): Required<StockCountLine>[] {
  const { countId, ...columns } = getTableColumns(stockCountLines);
  const { sku, name, unit } = products;
  const lines = context.db
    .select({ ...columns, sku, name, unit })
    .from(stockCountLines)
    .innerJoin(products, eq(products.id, columns.productId))
    .where(eq(countId, count.id))
    .orderBy(name)
    .all();
  if (count.status !== 'pending') return lines;
  return lines.map((line) => compareWithBooks(context, count.branchId, line));
}

export function listCounts(context: Context, query: StockCountQuery): Page<StockCountSummary> {
  const paging = pageBy(stockCounts, 'at', 'desc', query);
  const rows = context.db
    .select()
    .from(stockCounts)
    .where(
      and(
        inScope(context, stockCounts, query.branchId),
        matchesSearch(stockCounts.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toSummary);
}

function toSummary({ seq, companyId, searchText, ...summary }: StockCountRow): StockCountSummary {
  return summary;
}
