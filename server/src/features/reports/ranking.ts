import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { Refusal } from '@mizan/domain/refusals';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { pageSizeOf } from '../../db/paging';
import { products } from '../../db/schema/products';
import type { Condition } from '../../db/sql';

/** Asks a ranked report for all of its rows, as its file does. */
export const EVERY_ROW: ListQuery = { cursor: undefined, limit: String(Number.MAX_SAFE_INTEGER) };

interface Rank {
  amount: number;
  id: string;
}

function compareRanks(first: Rank, second: Rank): number {
  if (first.amount !== second.amount) return second.amount - first.amount;
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** Pages rows from the largest amount down. No index has that order, since the amounts are sums. */
export function pageRanked<Row extends { id: string }>(
  rows: Row[],
  amountOf: (row: Row) => number,
  query: ListQuery,
): Page<Row> {
  const size = pageSizeOf(query);
  const last = lastRankOf(query);
  const ranked = rows
    .map((row) => ({ row, id: row.id, amount: amountOf(row) }))
    .filter((rank) => !last || compareRanks(rank, last) > 0)
    .sort(compareRanks);

  const end = ranked.length > size ? ranked[size - 1] : undefined;
  return {
    items: ranked.slice(0, size).map(({ row }) => row),
    nextCursor: end ? `${end.amount}_${end.id}` : null,
  };
}

/** The same order for a query over products, so that only a page of them leaves SQLite. */
export function rankProducts(
  amount: SQLWrapper,
  isShownAtZero: SQL,
  query: ListQuery,
): { afterCursor: Condition; order: SQL[]; limit: number } {
  // What is not shown ranks last, as null. To filter it out, SQLite would take each sum twice.
  const rank = sql`coalesce(nullif(${amount}, 0), iif(${isShownAtZero}, 0, null))`;
  const last = lastRankOf(query);
  return {
    afterCursor: last && sql`(-${rank}, ${products.id}) > (${-last.amount}, ${last.id})`,
    order: [desc(rank), asc(products.id)],
    limit: pageSizeOf(query) + 1,
  };
}

/** The rank of the last row seen. Undefined on the first page. */
export function lastRankOf({ cursor }: ListQuery): Rank | undefined {
  if (!cursor) return undefined;
  const [, amount, id] = /^(-?\d{1,16})_(.+)$/.exec(cursor) ?? [];
  if (id === undefined) throw new Refusal('invalidInput', { cursor: 'invalid' });
  return { amount: Number(amount), id };
}
