import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { Refusal } from '@mizan/domain/refusals';
import { pageSizeOf } from '../../db/paging';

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
export function pageRanked<Row extends { id: string }, Item>(
  rows: Row[],
  amountOf: (row: Row) => number,
  query: ListQuery,
  toItem: (row: Row) => Item,
): Page<Item> {
  const size = pageSizeOf(query);
  const last = query.cursor ? readCursor(query.cursor) : undefined;
  const ranked = rows
    .map((row) => ({ row, id: row.id, amount: amountOf(row) }))
    .filter((rank) => !last || compareRanks(rank, last) > 0)
    .sort(compareRanks);

  const end = ranked.length > size ? ranked[size - 1] : undefined;
  return {
    items: ranked.slice(0, size).map(({ row }) => toItem(row)),
    nextCursor: end ? `${end.amount}_${end.id}` : null,
  };
}

function readCursor(cursor: string): Rank {
  const [, amount, id] = /^(-?\d{1,16})_(.+)$/.exec(cursor) ?? [];
  if (id === undefined) throw new Refusal('invalidInput', { cursor: 'invalid' });
  return { amount: Number(amount), id };
}
