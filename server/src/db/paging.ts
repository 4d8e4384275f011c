import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { Refusal } from '@mizan/domain/refusals';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Condition } from './sql';

const DEFAULT_PAGE_SIZE = 50;

interface Paging<Key extends string> {
  afterCursor: Condition;
  /** The key of the last row seen. Undefined on the first page. */
  lastKey: string | undefined;
  order: SQL[];
  limit: number;
  toPage<Row extends Record<Key, string> & { seq: number }, Item>(
    rows: Row[],
    toItem: (row: Row) => Item,
  ): Page<Item>;
}

export function pageSizeOf(query: ListQuery): number {
  return Number(query.limit ?? DEFAULT_PAGE_SIZE);
}

/** Pages by the last row seen, never by offset, so the last page is as quick as the first. */
export function pageBy<Key extends string>(
  table: Record<NoInfer<Key> | 'seq', SQLiteColumn>,
  key: Key,
  direction: 'asc' | 'desc',
  query: ListQuery,
): Paging<Key> {
  const size = pageSizeOf(query);
  const sort = direction === 'asc' ? asc : desc;
  const comesAfter = direction === 'asc' ? sql`>` : sql`<`;
  const last = query.cursor ? readCursor(query.cursor) : undefined;

  return {
    afterCursor:
      last && sql`(${table[key]}, ${table.seq}) ${comesAfter} (${last.value}, ${last.seq})`,
    lastKey: last?.value,
    order: [sort(table[key]), sort(table.seq)],
    // The extra row only tells whether there is another page.
    limit: size + 1,
    toPage(rows, toItem) {
      const end = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows.slice(0, size).map((row) => toItem(row)),
        nextCursor: end ? Buffer.from(`${end.seq}:${end[key]}`).toString('base64url') : null,
      };
    },
  };
}

/**
 * The page's rows, found through the index named. Left to itself SQLite prefers an index that is
 * already in order, and reads every row of it when few match.
 */
export function pageThrough(
  table: SQLiteTable & { seq: SQLiteColumn },
  index: string,
  wanted: Condition,
  { afterCursor, order, limit }: Pick<Paging<string>, 'afterCursor' | 'order' | 'limit'>,
): SQL {
  // The limit is inlined, since SQLite compiles a statement again whenever one is bound.
  return sql`${table.seq} in (
    select seq from ${table} indexed by ${sql.identifier(index)}
    where ${and(wanted, afterCursor)} order by ${sql.join(order, sql`, `)} ${sql`limit ${limit}`.inlineParams()}
  )`;
}

function readCursor(cursor: string): { seq: number; value: string } {
  const [, seq, value] =
    /^(\d{1,15}):(.*)$/s.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (value === undefined) throw new Refusal('invalidInput', { cursor: 'invalid' });
  return { seq: Number(seq), value };
}

/** For lists that stay short, such as a company's branches. */
export function singlePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
