import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { makeFolder, partsOnDisk } from '@mizan/tests/folders';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import { pino } from 'pino';
import { databaseIn } from '../dataDir';
import { readDatabase } from '../db/database';
import { hasTable, MIGRATIONS_FOLDER } from '../db/schemaVersion';
import { backUp } from './backUp';
import { listBackups } from './backupFolder';
import { openBooks } from './openBooks';
import { restore } from './restore';

const log = pino({ level: 'silent' });
let folders;

beforeEach(async () => {
  folders = { DATA_DIR: makeFolder(), BACKUP_DIR: makeFolder() };
  const server = await startServer({ ...partsOnDisk(folders.DATA_DIR), checksBooks: false });
  await (await openShop({ server })).sell();
  server.db.$client.close();
});

/** Starts and stops a later version, which has one more migration. */
async function upgrade(migration = 'create table coupons (id text)') {
  const later = makeFolder();
  cpSync(MIGRATIONS_FOLDER, later, { recursive: true });
  const journalFile = path.join(later, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journalFile, 'utf8'));
  entries.push({ tag: 'later', when: entries.at(-1).when + 1 });
  writeFileSync(journalFile, JSON.stringify({ entries }));
  writeFileSync(path.join(later, 'later.sql'), migration);
  (await openBooks(folders, log, later)).$client.close();
}

test('a database that is up to date is opened without a backup', async () => {
  await openBooks(folders, log);

  expect(listBackups(folders.BACKUP_DIR)).toEqual([]);
});

test('a database that a newer server has migrated is refused', async () => {
  await upgrade();

  await expect(openBooks(folders, log)).rejects.toThrow('newer version');
});

test('the backup from before a migration takes the books back to the older server', async () => {
  await upgrade();
  const [{ file }] = listBackups(folders.BACKUP_DIR);

  await restore({ dataDir: folders.DATA_DIR, backup: file, now: new Date() });

  expect(hasTable((await openBooks(folders, log)).$client, 'coupons')).toBe(false);
});

test('with no backup there is no migration', async () => {
  writeFileSync(path.join(folders.BACKUP_DIR, 'files'), 'in the way');

  await expect(upgrade()).rejects.toThrow('EEXIST');

  expect(hasTable((await openBooks(folders, log)).$client, 'coupons')).toBe(false);
});

test('a migration can rebuild a table that others refer to, as drizzle-kit writes it', async () => {
  await upgrade(
    [
      'pragma foreign_keys = off',
      'create table rebuilt (id text primary key)',
      'insert into rebuilt select id from documents',
      'drop table documents',
      'alter table rebuilt rename to documents',
    ].join('--> statement-breakpoint'),
  );

  const countLines = (client) =>
    client.prepare('select count(*) from document_lines').pluck().get();
  expect(readDatabase(databaseIn(folders.DATA_DIR), countLines)).toBe(1);
});

test('a server that has backups and no database does not start empty', async () => {
  await backUp(folders, 'scheduled', new Date());

  await expect(openBooks({ ...folders, DATA_DIR: makeFolder() }, log)).rejects.toThrow(
    'npm run restore',
  );
});
