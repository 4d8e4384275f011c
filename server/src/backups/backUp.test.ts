import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { makeFolder, partsOnDisk } from '@mizan/tests/folders';
import { JPEG, uploadPhoto } from '@mizan/tests/money';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import { subMinutes } from 'date-fns/subMinutes';
import { databaseIn, filesIn } from '../dataDir';
import { nameByContent } from '../fileStore';
import { backUp } from './backUp';
import { backupFile, listBackups } from './backupFolder';

const NOW = new Date('2027-03-10T09:00:00Z');
let folders, parts;

beforeEach(() => {
  folders = { DATA_DIR: makeFolder(), BACKUP_DIR: makeFolder() };
  parts = partsOnDisk(folders.DATA_DIR);
});

test('a backup deletes those that have expired', async () => {
  for (let age = 1; age <= 30; age++) {
    writeFileSync(backupFile(folders.BACKUP_DIR, subMinutes(NOW, age), 'scheduled'), '');
  }

  await backUp(folders, 'scheduled', NOW);

  expect(listBackups(folders.BACKUP_DIR)).toHaveLength(24);
});

test('what a killed backup left is cleared by the next', async () => {
  const scratch = path.join(folders.BACKUP_DIR, '.partial');
  mkdirSync(scratch);
  writeFileSync(databaseIn(scratch), 'half a database');

  await backUp(folders, 'scheduled', NOW);

  expect(readdirSync(folders.BACKUP_DIR)).toEqual([
    '.lock',
    '2027-03-10T09-00-00.000Z-scheduled.sqlite.gz',
    'files',
  ]);
});

test('a damaged photo is named, and the books are backed up all the same', async () => {
  await uploadPhoto(await openShop({ server: await startServer(parts) }), JPEG);
  writeFileSync(path.join(filesIn(folders.DATA_DIR), nameByContent(JPEG)), 'damaged');

  const { lostPhotos } = await backUp(folders, 'manual', NOW);

  expect(lostPhotos).toEqual([nameByContent(JPEG)]);
  expect(listBackups(folders.BACKUP_DIR)).toHaveLength(1);
});

test('a folder with no database is refused', async () => {
  await expect(backUp({ ...folders, DATA_DIR: makeFolder() }, 'manual', NOW)).rejects.toThrow(
    'no database',
  );
});
