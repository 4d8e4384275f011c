import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { OperatorError } from './operatorError';

export const databaseIn = (folder: string): string => path.join(folder, 'mizan.sqlite');
export const filesIn = (folder: string): string => path.join(folder, 'files');

// A connection that nothing refers to is closed by the garbage collector, and its lock with it.
const heldLocks = new Set<Sqlite.Database>();

/**
 * Keeps other processes out of a folder, and answers with the function that lets them in again.
 * The lock is SQLite's, which the system frees however the process ends.
 */
export function lockFolder(folder: string, whenTaken: string, waitMs: number): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(path.join(folder, '.lock'), { timeout: waitMs });
  try {
    // With no journal file it can be taken on a full disk too.
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw String(error).includes('database is locked') ? new OperatorError(whenTaken) : error;
  }
  heldLocks.add(lock);
  return () => heldLocks.delete(lock.close());
}
