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
  // Drizzle writes the SQL. Its own filling in of so many values costs as much as the insert.
  const insert = prepared((db) => ({
    prepare: () => db.$client.prepare(db.insert<SQLiteTable>(table).values(params).toSQL().sql),
  }));

  return (db, row: Record<string, unknown>) => {
    const values = columns.map(([key, column]) =>
      column.mapToDriverValue(row[key] ?? column.default ?? null),
    );
    return Number(insert(db).run(values).lastInsertRowid);
  };
}
