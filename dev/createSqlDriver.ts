import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../app/src/device/Device';

/** The phone's database under Node, where expo-sqlite does not run. */
export function createSqlDriver(file = ':memory:'): SqlDriver {
  const sqlite = new Sqlite(file);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      sqlite.prepare<[SqlValue[]], Row>(sql).all(params),
  };
}
