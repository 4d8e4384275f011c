import type { SqlDriver, SqlValue } from '../device/Device';
import { migrations } from './migrations';

export interface LocalDatabase {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  run(sql: string, params?: SqlValue[]): Promise<unknown>;
  transaction<Result>(work: (driver: SqlDriver) => Promise<Result>): Promise<Result>;
}

export async function openLocalDatabase(driver: SqlDriver): Promise<LocalDatabase> {
  // One job at a time: expo-sqlite would let an unrelated query into an open transaction.
  let lastJob: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = lastJob.then(job, job);
    lastJob = result;
    return result;
  }

  await driver.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  await migrate(driver);
  return {
    all: (sql, params = []) => inTurn(() => driver.getAllAsync(sql, params)),
    run: (sql, params = []) => inTurn(() => driver.runAsync(sql, params)),
    transaction: (work) => inTurn(() => inTransaction(driver, () => work(driver))),
  };
}

/** Runs a query that selects one column, `json`. */
export async function readRecords<Item>(
  database: LocalDatabase,
  sql: string,
  params: SqlValue[] = [],
): Promise<Item[]> {
  const rows = await database.all<{ json: string }>(sql, params);
  return rows.map((row): Item => JSON.parse(row.json));
}

async function inTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execAsync('begin');
  try {
    const result = await work();
    await driver.execAsync('commit');
    return result;
  } catch (error) {
    await driver.execAsync('rollback');
    throw error;
  }
}

async function migrate(driver: SqlDriver): Promise<void> {
  const [row] = await driver.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (let done = row?.user_version ?? 0; done < migrations.length; done++) {
    await inTransaction(driver, () =>
      driver.execAsync(`${migrations[done]}; pragma user_version = ${done + 1}`),
    );
  }
}
