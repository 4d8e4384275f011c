import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { openJoinedShop } from '@mizan/tests/eInvoicing';
import { makeFolder, partsOnDisk } from '@mizan/tests/folders';
import { JPEG, spend, uploadPhoto } from '@mizan/tests/money';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import { unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { createDemoCompany } from '../../../../dev/demo/createDemoCompany';
import { demoEmails } from '../../../../dev/demo/team';
import { createContext } from '../../context';
import { exportCompany } from './exportCompany';
import { exportInOwnProcess } from './exportInOwnProcess';
import { tableFiles } from './listFiles';
import { openSnapshot } from './snapshot';
import { exportedTables, tablesLeftOut, withCompanyId } from './tables';

const select = (server, query) => server.db.$client.prepare(query).pluck().all();
const rowsOf = (csv) =>
  parse(Buffer.from(csv).toString(), { header: true, skipEmptyLines: true }).data;
const textOf = (files) => Buffer.concat(Object.values(files)).toString();

async function exportOf(member) {
  const { body } = await member.request('get', '/company/export').responseType('blob');
  return unzipSync(body);
}

test('every table is exported, or named as left out, in tables.ts', async () => {
  const named = [...exportedTables.map(({ name }) => name), ...Object.values(tablesLeftOut).flat()];

  const tables = select(
    await startServer(),
    "select name from pragma_table_list where type in ('table', 'virtual') and name not like 'sqlite%'",
  );

  expect(named.sort()).toEqual(tables.sort());
});

test('the export of the only company holds every row of each exported table', async () => {
  const server = await startServer();
  createDemoCompany(server.services);

  const files = await exportOf(await server.signIn(demoEmails.owner));

  expect(
    exportedTables.map(({ name }) => [name, rowsOf(files[`tables/${name}.csv`]).length]),
  ).toEqual(
    exportedTables.map(({ name }) => [name, ...select(server, `select count(*) from ${name}`)]),
  );
});

test("a new company's export holds nothing of the busy ones beside it", async () => {
  const joined = await openJoinedShop();
  await joined.sell();
  await uploadPhoto(joined, JPEG);
  createDemoCompany(joined.server.services);

  const { 'README.txt': readme, ...files } = await exportOf(
    await openShop({ server: joined.server }),
  );

  const filled = Object.entries(files).flatMap(([name, csv]) => rowsOf(csv).map(() => name));
  expect(filled.sort()).toEqual(
    ['audit_log', 'audit_log', 'branches', 'companies', 'users'].map(
      (name) => `tables/${name}.csv`,
    ),
  );
  expect(Object.keys(files)).toHaveLength(exportedTables.length);
});

test('the export holds no secret', async () => {
  const shop = await openJoinedShop();
  const connection = { kind: 'custom', branchId: shop.branchId };
  await shop.post('/website-connections', connection, { 'Idempotency-Key': 'first' });
  await shop.server.anonymous.post('/auth/request-code', { email: shop.user.email });

  const text = textOf(await exportOf(shop));

  const secrets = select(
    shop.server,
    `select secret from website_connections union select sealed from e_invoice_secrets
     union select hash from sign_in_codes union select id from sessions`,
  );
  expect(secrets.map((secret) => text.includes(secret))).toEqual([false, false, false, false]);
});

test('photos and e-invoices are in it, under the names that their rows give', async () => {
  const shop = await openJoinedShop();
  await spend(shop, { photoId: (await uploadPhoto(shop, JPEG)).body.id });
  await shop.sell();

  const files = await exportOf(shop);

  const [expense] = rowsOf(files['tables/expenses.csv']);
  const [stamp] = rowsOf(files['tables/e_invoice_stamps.csv']);
  expect(Buffer.from(files[`photos/${expense.photo_id}.jpeg`])).toEqual(JPEG);
  expect(Buffer.from(files[`e-invoices/${stamp.uuid}.xml`]).toString()).toBe(
    (await shop.sent())[0].xml,
  );
});

test("a user's text is never a formula, and a negative amount stays a number", async () => {
  const shop = await openShop();
  await shop.sell({ customer: await shop.addCustomer({ name: '=1+2,"مقهى"' }) });

  const files = await exportOf(shop);

  expect(rowsOf(files['tables/parties.csv'])[0].name).toBe('\'=1+2,"مقهى"');
  expect(rowsOf(files['tables/journal_lines.csv']).map(({ amount }) => amount)).toContain('-2000');
});

test('a sale made during an export goes through, and is in none of its tables', async () => {
  const shop = await openShop({ server: await startServer(partsOnDisk(makeFolder())) });
  const { services } = shop.server;
  const before = await shop.sell();
  const zip = exportCompany(createContext(services, shop.user.id), services.files);
  const start = [];
  while (!Buffer.concat(start).includes('companies.csv')) start.push((await zip.next()).value);

  const during = await shop.sell();

  const text = textOf(unzipSync(Buffer.concat([...start, await buffer(zip)])));
  expect([before, during].map(({ id }) => text.includes(id))).toEqual([true, false]);
});

test('a long table is split over numbered files, each with the header', async () => {
  const shop = await openShop();
  for (let count = 0; count < 120; count++) await shop.addCustomer();
  const snapshot = openSnapshot(createContext(shop.server.services, shop.user.id));

  const files = Array.from(
    tableFiles(snapshot, withCompanyId('parties'), 100),
    ({ name, parts }) => [name, rowsOf(Buffer.concat([...parts])).length],
  );

  expect(files).toEqual([
    ['tables/parties.csv', 100],
    ['tables/parties-2.csv', 20],
  ]);
});

test('a company has one export at a time', async () => {
  const shop = await openShop();
  await uploadPhoto(shop, JPEG);
  let second;
  shop.server.services.files.read = async () => {
    second = await shop.request('get', '/company/export');
    return JPEG;
  };

  await exportOf(shop);

  expect(second.body.error.code).toBe('exportUnderWay');
});

test('a third company is asked to wait while two are being exported', async () => {
  const server = await startServer();
  const shops = [
    await openShop({ server }),
    await openShop({ server }),
    await openShop({ server }),
  ];
  for (const shop of shops) await uploadPhoto(shop, JPEG);
  const statuses = [];
  server.services.files.read = async () => {
    const { status } = await shops.pop().request('get', '/company/export');
    statuses.unshift(status);
    return JPEG;
  };

  await exportOf(shops.pop());

  expect(statuses).toEqual([200, 429]);
});

async function openShopOnDisk() {
  const dataDir = makeFolder();
  const exportOffThread = (ownerId) => exportInOwnProcess(dataDir, ownerId);
  return openShop({ server: await startServer({ ...partsOnDisk(dataDir), exportOffThread }) });
}

test("the export's own process makes the zip from the server's folder", async () => {
  const shop = await openShopOnDisk();
  const { id } = (await uploadPhoto(shop, JPEG)).body;

  const files = await exportOf(shop);

  expect(Buffer.from(files[`photos/${id}.jpeg`])).toEqual(JPEG);
});

test('a download that was cut short can be started again', async () => {
  const shop = await openShopOnDisk();
  await uploadPhoto(shop, Buffer.concat([JPEG, randomBytes(8_000_000)]));
  const noticed = new Promise((resolve) => (shop.server.services.log.warn = resolve));
  const headers = { Authorization: `Bearer ${shop.token}` };

  await (await fetch(`${shop.server.url}/company/export`, { headers })).body.cancel();
  await noticed;

  expect(Object.keys(await exportOf(shop))).toContain('README.txt');
});

test("a failure of the export's process is logged as an error, and is no short zip", async () => {
  const shop = await openShopOnDisk();
  const { log, db } = shop.server.services;
  const logged = new Promise((resolve) => (log.error = resolve));
  db.$client.exec('drop table messages');

  await expect(shop.request('get', '/company/export').responseType('blob')).rejects.toThrow();
  expect((await logged).err.message).toContain('no such table: messages');
});

test('only the owner exports', async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager');

  await expect(manager.get('/company/export')).rejects.toMatchObject({ status: 403 });
  await expect(shop.server.anonymous.get('/company/export')).rejects.toMatchObject({ status: 401 });
});
