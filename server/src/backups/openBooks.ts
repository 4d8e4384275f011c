import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import { databaseIn } from '../dataDir';
import { openDatabase, readDatabase, type Database } from '../db/database';
import { isOutdated, MIGRATIONS_FOLDER } from '../db/schemaVersion';
import { OperatorError } from '../operatorError';
import { backUp } from './backUp';
import { listBackups, type Folders } from './backupFolder';

/** Opens the server's database. One that needs a migration is backed up first. */
export async function openBooks(
  folders: Folders,
  log: Logger,
  migrationsFolder = MIGRATIONS_FOLDER,
): Promise<Database> {
  const database = databaseIn(folders.DATA_DIR);
  if (!existsSync(database)) {
    requireNoBackups(folders);
  } else if (readDatabase(database, (client) => isOutdated(client, migrationsFolder))) {
    const { file } = await backUp(folders, 'upgrade', new Date());
    log.info({ file }, 'backed up before the migration');
  }
  return openDatabase(database, migrationsFolder);
}

/** Empty books would sign every phone out, and their backups would push out the real ones. */
function requireNoBackups({ DATA_DIR, BACKUP_DIR }: Folders): void {
  if (listBackups(BACKUP_DIR).length === 0) return;
  throw new OperatorError(
    `${DATA_DIR} has no database, but ${BACKUP_DIR} has backups. Run \`npm run restore\`, or move them away to start empty.`,
  );
}
