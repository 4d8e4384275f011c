import { searchWords } from '@mizan/domain/arabicText';
import type { Period } from '@mizan/domain/days';
import { and, eq, gte, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { param } from './prepared';

/** Undefined lets every row through. */
export type Condition = SQL | undefined;

export function equalsIfGiven(column: SQLiteColumn, value: string | undefined): Condition {
  return value === undefined ? undefined : eq(column, value);
}

export function within(date: SQLiteColumn, { from, to }: Partial<Period>): Condition {
  return and(from ? gte(date, from) : undefined, to ? lte(date, to) : undefined);
}

/** `within` for a prepared statement, which is then run with `periodParams`. */
export function withinParams(date: SQLiteColumn): Condition {
  return and(gte(date, param('from')), lte(date, param('to')));
}

/** An open end becomes a text that sorts before, or after, every day and month. */
export function periodParams({ from = '0', to = '9' }: Partial<Period>): Period {
  return { from, to };
}

// instr, unlike LIKE, gives % and _ no meaning.
export function matchesSearch(searchText: SQLiteColumn, search: string | undefined): Condition {
  return and(...searchWords(search).map((word) => sql`instr(${searchText}, ${word}) > 0`));
}

export function sum(amount: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${amount}), 0)`;
}
