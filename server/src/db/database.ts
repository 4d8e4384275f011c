import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export function openDatabase(file: string): Database {
  const client = new Sqlite(file);
  client.pragma('journal_mode = WAL');
  // An answered write has reached the disk, so it survives a power cut.
  client.pragma('synchronous = FULL');
  client.pragma('foreign_keys = ON');

  const db = drizzle({ client, casing: 'snake_case' });
  migrate(db, { migrationsFolder: path.join(__dirname, '../../migrations') });
  return db;
}
