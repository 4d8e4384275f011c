import { and, getTableName, inArray, sql } from 'drizzle-orm';
import type { AnySQLiteTable, SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';
import { matchesSearch, type Condition } from './sql';
import { findFewMatches, type TextIndexedName } from './textIndex';

type SearchedTable = AnySQLiteTable<{ name: TextIndexedName }> &
  Record<'seq' | 'searchText', SQLiteColumn>;

/**
 * The wanted rows that match a search. Rare words are looked up in the text index. For common ones
 * the list is read in its own order, which soon fills a page.
 */
export function searchAmong(
  db: Database,
  table: SearchedTable,
  search: string | undefined,
  wanted: Condition,
): Condition {
  return (
    searchIfRare(db, table, search, wanted) ?? and(wanted, matchesSearch(table.searchText, search))
  );
}

export function searchIfRare(
  db: Database,
  table: SearchedTable,
  search: string | undefined,
  wanted: Condition,
): Condition {
  const few = findFewMatches(db.$client, getTableName(table), search);
  if (!few) return undefined;
  const matches = and(inArray(table.seq, few), wanted, matchesSearch(table.searchText, search));
  // Left to itself SQLite prefers an index that is already in order, and reads every row of it.
  return sql`${table.seq} in (select seq from ${table} not indexed where ${matches})`;
}
