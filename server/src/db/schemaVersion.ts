import path from 'node:path';
import type Sqlite from 'better-sqlite3';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operatorError';

export const MIGRATIONS_FOLDER = path.join(__dirname, '../../migrations');

export function hasTable(client: Sqlite.Database, name: string): boolean {
  return client.prepare('select 1 from sqlite_schema where name = ?').get(name) !== undefined;
}

/** Drizzle orders migrations by the time at which each was written. A new database has none. */
function versionOf(client: Sqlite.Database): number | undefined {
  if (!hasTable(client, '__drizzle_migrations')) return undefined;
  const latest = 'select created_at from __drizzle_migrations order by created_at desc';
  return client.prepare<[], number>(latest).pluck().get();
}

function latestVersion(migrationsFolder: string): number {
  return Math.max(...readMigrationFiles({ migrationsFolder }).map((each) => each.folderMillis));
}

export function isOutdated(client: Sqlite.Database, migrationsFolder: string): boolean {
  const version = versionOf(client);
  return version !== undefined && version < latestVersion(migrationsFolder);
}

export function requireKnownSchema(client: Sqlite.Database, migrationsFolder: string): void {
  if ((versionOf(client) ?? 0) <= latestVersion(migrationsFolder)) return;
  client.close();
  throw new OperatorError(
    'This database was written by a newer version of Mizan. Run that version, or restore an earlier backup.',
  );
}
