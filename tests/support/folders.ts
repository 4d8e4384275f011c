import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cleanUpAfterTest } from './cleanUp';
import { requireUnsandboxed } from './unsandboxed';

const { databaseIn, filesIn } = requireUnsandboxed('./server/src/dataDir');
const { openDatabase } = requireUnsandboxed('./server/src/db/database');
const { openFileStore } = requireUnsandboxed('./server/src/fileStore');

export function makeFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'mizan-'));
  cleanUpAfterTest(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** Parts for `startServer` that keep their data in a folder, as the production server's do. */
export function partsOnDisk(dataDir) {
  mkdirSync(dataDir, { recursive: true });
  return { db: openDatabase(databaseIn(dataDir)), files: openFileStore(filesIn(dataDir)) };
}
