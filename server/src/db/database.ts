import { valueAtAverage } from '@mizan/domain/stock';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { MIGRATIONS_FOLDER, requireKnownSchema } from './schemaVersion';
import { buildTextIndexes } from './textIndex';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

// The write-ahead log grows while a backup or an export reads, and SQLite would leave it that size.
const LOG_BYTES_KEPT = 64 * 1024 * 1024;
// A sale writes about 100 pages, so with SQLite's 1,000 every tenth would wait for a checkpoint.
const PAGES_A_CHECKPOINT = 4000;

/** Opens a file, or a copy in memory of a serialised database. */
export function openDatabase(
  file: string | Buffer,
  migrationsFolder = MIGRATIONS_FOLDER,
): Database {
  const client = new Sqlite(file);
  requireKnownSchema(client, migrationsFolder);
  client.pragma('journal_mode = WAL');
  client.pragma(`journal_size_limit = ${LOG_BYTES_KEPT}`);
  client.pragma(`wal_autocheckpoint = ${PAGES_A_CHECKPOINT}`);
  // An answered write has reached the disk, so it survives a power cut.
  client.pragma('synchronous = FULL');
  // In kB. The pages that sales touch fit, and the system keeps the rest.
  client.pragma('cache_size = -8000');

  const db = connect(client);
  // A migration that rebuilds a table needs them off, and cannot say so inside its transaction.
  client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder });
  client.pragma('foreign_keys = ON');
  buildTextIndexes(client);
  return db;
}

/** For a thread that reads beside the server. It scans, so a large cache would not help it. */
export function openForReading(file: string): Database {
  const client = new Sqlite(file, { readonly: true });
  client.pragma('cache_size = -2000');
  return connect(client);
}

function connect(client: Sqlite.Database): Database {
  // So that a query can rank by the value of a branch's stock, and round it as the books do.
  client.function(
    'value_at_average',
    { deterministic: true },
    (stockQty: number, stockValue: number, cost: number, qty: number) =>
      valueAtAverage({ stockQty, stockValue, cost }, qty),
  );
  return drizzle({ client, casing: 'snake_case' });
}

/** Looks into a database without changing or migrating it. */
export function readDatabase<Result>(
  file: string,
  read: (client: Sqlite.Database) => Result,
): Result {
  const client = new Sqlite(file, { readonly: true });
  try {
    return read(client);
  } finally {
    client.close();
  }
}
