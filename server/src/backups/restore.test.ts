import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { openJoinedShop } from '@mizan/tests/eInvoicing';
import { makeFolder, partsOnDisk } from '@mizan/tests/folders';
import { JPEG, spend, uploadPhoto } from '@mizan/tests/money';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import Sqlite from 'better-sqlite3';
import { checkBooks } from '../books/checkBooks';
import { databaseIn, filesIn } from '../dataDir';
import { backUp } from './backUp';
import { restore } from './restore';

let folders, backup;

beforeEach(() => {
  folders = { DATA_DIR: makeFolder(), BACKUP_DIR: makeFolder() };
});

const openShopOnDisk = async () =>
  openShop({ server: await startServer(partsOnDisk(folders.DATA_DIR)) });
const loseDisk = () => rmSync(folders.DATA_DIR, { recursive: true });
const numbersOf = async (shop) => (await shop.get('/invoices')).items.map(({ number }) => number);

async function takeBackup() {
  backup = (await backUp(folders, 'manual', new Date())).file;
}

/** Invoice 1 is in the backup, and invoice 2 came after it. */
async function openShopPastBackup() {
  const shop = await openShopOnDisk();
  await shop.sell();
  await takeBackup();
  await shop.sell();
  return shop;
}

/** The shop's server lets go of its folder, `mishap` happens, and it carries on after a restore. */
async function restoreUnder({ server }, { mishap = () => {}, ...order } = {}) {
  server.services.db.$client.close();
  mishap();
  return restore({ dataDir: folders.DATA_DIR, backup, now: new Date(), ...order }).finally(() =>
    Object.assign(server.services, partsOnDisk(folders.DATA_DIR)),
  );
}

test('after a lost disk the books are as the backup had them', async () => {
  const shop = await openShopPastBackup();

  await restoreUnder(shop, { mishap: loseDisk });

  expect(await numbersOf(shop)).toEqual([1]);
});

test('photos come back with the books', async () => {
  const shop = await openShopOnDisk();
  const expense = await spend(shop, { photoId: (await uploadPhoto(shop, JPEG)).body.id });
  await takeBackup();

  await restoreUnder(shop, { mishap: loseDisk });

  expect((await shop.request('get', `/expenses/${expense.id}/photo`)).body).toEqual(JPEG);
});

test('the replaced database is kept', async () => {
  const { replacedIn } = await restoreUnder(await openShopPastBackup());

  const numbers = partsOnDisk(replacedIn).db.$client.prepare('select number from documents');
  expect(numbers.pluck().all()).toEqual([1, 2]);
});

test('a phone is told to rebuild its replica', async () => {
  const shop = await openShopPastBackup();
  const { cursor } = await shop.get('/changes');

  await restoreUnder(shop);

  expect(await shop.get('/changes', { cursor })).toMatchObject({ reset: true, products: [{}] });
});

test('a company that had joined e-invoicing must join again', async () => {
  const shop = await openJoinedShop(partsOnDisk(folders.DATA_DIR));
  await takeBackup();

  await restoreUnder(shop);

  expect(await shop.standing()).toBe('mustRejoin');
});

describe('numbering', () => {
  test("goes on from the replaced database's last number", async () => {
    const shop = await openShopPastBackup();

    await restoreUnder(shop);

    expect((await shop.sell()).number).toBe(3);
  });

  test.each([
    ['lost', loseDisk],
    ['damaged', () => writeFileSync(databaseIn(folders.DATA_DIR), 'damaged'.repeat(1000))],
  ])('goes on from the number that it is told, when the database is %s', async (_how, mishap) => {
    const shop = await openShopPastBackup();

    await restoreUnder(shop, { mishap, lastNumbers: ['invoice=41'] });

    expect((await shop.sell()).number).toBe(42);
  });

  test('never goes back', async () => {
    const shop = await openShopPastBackup();

    await restoreUnder(shop, { lastNumbers: ['invoice=1'] });

    expect((await shop.sell()).number).toBe(3);
  });

  test('is told for one company of several by its owner', async () => {
    const shop = await openShopOnDisk();
    const other = await openShop({ server: shop.server });
    await takeBackup();

    await expect(restoreUnder(shop, { lastNumbers: ['invoice=9'] })).rejects.toThrow(
      "owner's email",
    );
    await restoreUnder(shop, { lastNumbers: [`${other.user.email}:invoice=9`] });

    expect([(await shop.sell()).number, (await other.sell()).number]).toEqual([1, 10]);
  });

  test('fails checkBooks when a record has a skipped number', async () => {
    const shop = await openShopPastBackup();
    await restoreUnder(shop);
    const { db } = shop.server.services;

    db.$client.exec('begin; update documents set number = 2');
    const broken = checkBooks(db).map(({ promise }) => promise);
    db.$client.exec('rollback');

    expect(broken).toContain('no record has a number that a restore skipped');
  });
});

describe('a restore changes nothing', () => {
  test.each([
    [
      'is cut short',
      { mishap: () => writeFileSync(backup, readFileSync(backup).subarray(0, 500)) },
      'unpacked',
    ],
    ['is told an unknown series', { lastNumbers: ['invoices=9'] }, 'The series are invoice,'],
  ])('when the backup %s', async (_case, order, message) => {
    const shop = await openShopPastBackup();

    await expect(restoreUnder(shop, order)).rejects.toThrow(message);

    expect(await numbersOf(shop)).toEqual([2, 1]);
  });

  test("when the backup's books disagree", async () => {
    const shop = await openShopPastBackup();
    shop.server.db.$client.exec('update counters set last = last + 1');
    await takeBackup();
    shop.server.db.$client.exec('update counters set last = last - 1');

    await expect(restoreUnder(shop)).rejects.toThrow('every number handed out is on a record');
  });

  test('when a page that the books do not read is damaged', async () => {
    const shop = await openShopPastBackup();
    const bytes = gunzipSync(readFileSync(backup));
    const { pgoffset, pgsize } = new Sqlite(bytes)
      .prepare("select * from dbstat where name = 'audit_log_company'")
      .get();
    writeFileSync(backup, gzipSync(bytes.fill(0, pgoffset, pgoffset + pgsize)));

    await expect(restoreUnder(shop)).rejects.toThrow(/page \d+.*--despite-problems/s);
  });

  test('when a photo is missing, unless it is told to go on', async () => {
    const shop = await openShopPastBackup();
    await uploadPhoto(shop, JPEG);
    await takeBackup();
    for (const folder of Object.values(folders)) rmSync(filesIn(folder), { recursive: true });

    await expect(restoreUnder(shop)).rejects.toThrow('missing or damaged');

    expect((await restoreUnder(shop, { despiteProblems: true })).problems).toHaveLength(1);
  });
});
