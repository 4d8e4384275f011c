import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

export const param = sql.placeholder;

/** Builds a statement once for each database. Building one costs more than running it. */
export function prepared<Statement>(
  build: (db: Database) => { prepare(): Statement },
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare();
    statements.set(db, statement);
    return statement;
  };
}

/** A prepared insert of one row, which answers with the row's `seq`. */
export function preparedInsert<Table extends SQLiteTable>(
  table: Table,
): (db: Database, row: Table['$inferInsert']) => number {
  const columns = Object.entries(getTableColumns(table));
  const params = Object.fromEntries(columns.map(([key]) => [key, param(key)]));
  const defaults = Object.fromEntries(
    columns.map(([key, column]) => [key, column.default ?? null]),
  );
  const insert = prepared((db) => db.insert<SQLiteTable>(table).values(params));

  return (db, row: Record<string, unknown>) => {
    const values: Record<string, unknown> = { ...defaults };
    for (const key in defaults) values[key] = row[key] ?? defaults[key];
    return Number(insert(db).run(values).lastInsertRowid);
  };
}
