import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm, stat, statfs } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { databaseIn, filesIn, lockFolder } from '../dataDir';
import { readDatabase } from '../db/database';
import { flushFolder } from '../fileStore';
import { OperatorError } from '../operatorError';
import { backupFile, findExpired, listBackups, type Folders, type Occasion } from './backupFolder';
import { copyPhotos } from './copyPhotos';
import { withScratchFolder } from './withScratchFolder';

export interface TakenBackup {
  file: string;
  lostPhotos: string[];
}

const WAIT_FOR_OTHER_BACKUP_MS = 10 * 60 * 1000;

/** Safe while the server runs. It blocks its own process, so a running server starts another. */
export async function backUp(folders: Folders, occasion: Occasion, at: Date): Promise<TakenBackup> {
  const { DATA_DIR, BACKUP_DIR } = folders;
  const database = databaseIn(DATA_DIR);
  if (!existsSync(database)) throw new OperatorError(`There is no database in ${DATA_DIR}`);

  const unlock = lockFolder(BACKUP_DIR, 'Another backup is running.', WAIT_FOR_OTHER_BACKUP_MS);
  return withScratchFolder(BACKUP_DIR, async (scratch) => {
    await requireRoom(database, BACKUP_DIR);
    const copy = databaseIn(scratch);
    copyDatabase(database, copy);
    const lostPhotos = await copyPhotos(copy, filesIn(DATA_DIR), filesIn(BACKUP_DIR));
    await compress(copy, `${copy}.gz`);

    // It gets its name last, so whatever has a backup's name is whole.
    const file = backupFile(BACKUP_DIR, at, occasion);
    await rename(`${copy}.gz`, file);
    await flushFolder(BACKUP_DIR);
    for (const expired of findExpired(listBackups(BACKUP_DIR))) await rm(expired.file);
    return { file, lostPhotos };
  }).finally(unlock);
}

/** A backup that filled the disk would stop the sales. */
async function requireRoom(database: string, folder: string): Promise<void> {
  const needed = 2 * (await stat(database)).size;
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < needed) {
    throw new OperatorError(`A backup needs ${Math.ceil(needed / 1e6)} MB free in ${folder}`);
  }
}

function copyDatabase(from: string, to: string): void {
  readDatabase(from, (client) => {
    // Only the compressed copy is kept, and flushing this one would compete with the server's commits.
    client.pragma('synchronous = OFF');
    // One read transaction. SQLite's backup API would start over at each of the server's writes.
    client.prepare('vacuum into ?').run(to);
  });
}

function compress(from: string, to: string): Promise<void> {
  return pipeline(
    createReadStream(from),
    createGzip({ level: constants.Z_BEST_SPEED }),
    createWriteStream(to, { mode: 0o600, flush: true }),
  );
}
