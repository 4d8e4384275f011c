import { pino } from 'pino';
import { inspectXml } from '../../../../dev/zatca/inspectXml';
import { openJoinedShop, openRegisteredShop } from '../../../../tests/support/eInvoicing';
import { openShop } from '../../../../tests/support/shop';

const requestOf = ({ gateway }) =>
  atob(atob(gateway.calls[0].body.csr).replace(/-----.*-----/g, ''));

test('a company that has not joined sells as before', async () => {
  const shop = await openRegisteredShop();

  const invoice = await shop.sell({ vatRate: 1000 });

  expect(await shop.eInvoiceOf(invoice)).toBeUndefined();
  expect(shop.gateway.calls).toEqual([]);
});

test('the owner is told which details are missing', async () => {
  const shop = await openRegisteredShop();
  await shop.patch('/company', { registrationNumber: null });

  expect((await shop.get('/e-invoicing')).missing).toEqual({ registrationNumber: 'required' });
  await expect(shop.join()).rejects.toMatchObject({ code: 'sellerIncomplete' });
});

test('a code in Arabic digits joins', async () => {
  const shop = await openRegisteredShop();

  expect(await shop.join({ code: '١٢٣٤٥٦' })).toMatchObject({
    standing: 'active',
    certificateEndsAt: '2028-03-10T09:00:00.000Z',
  });
});

test('joining passes a trial document of each type', async () => {
  const { gateway } = await openJoinedShop();

  const trials = gateway.calls.filter(({ path }) => path === '/compliance/invoices');
  const types = trials.map(
    ({ body }) => inspectXml(Buffer.from(body.invoice, 'base64').toString()).type,
  );

  expect(types).toEqual(['388/01', '381/01', '383/01', '388/02', '381/02', '383/02']);
});

test('a wrong code is refused', async () => {
  const shop = await openRegisteredShop();

  await expect(shop.join({ code: '000000' })).rejects.toMatchObject({ code: 'portalCodeRefused' });
});

test.each([
  [400, 'joiningRefused'],
  [503, 'gatewayUnavailable'],
])('a %s to a trial document leaves the company as it was', async (status, code) => {
  const shop = await openRegisteredShop();
  shop.gateway.answerNext(undefined, undefined, status);

  await expect(shop.join()).rejects.toMatchObject({ code });
  expect(await shop.standing()).toBe('notJoined');
});

test('two taps make one unit', async () => {
  const shop = await openRegisteredShop();

  const answers = await Promise.allSettled([shop.join(), shop.join()]);

  expect(answers.map(({ reason }) => reason?.code).sort()).toEqual(['alreadyJoined', undefined]);
});

test('a server without the settings says so', async () => {
  const shop = await openShop();

  await expect(shop.post('/e-invoicing/join', { code: '123456' })).rejects.toMatchObject({
    code: 'eInvoicingNotSetUp',
  });
});

test.each([
  ['post', '/e-invoicing/join', { code: '123456' }],
  ['post', '/e-invoicing/renew', { code: '123456' }],
  ['post', '/e-invoices/any/correction', {}],
  ['get', '/e-invoicing', {}],
  ['get', '/e-invoices', {}],
  ['get', '/e-invoices/export', { from: '2027-03-01', to: '2027-03-31' }],
])('a manager may not %s %s', async (method, path, input) => {
  const manager = await (await openShop()).hire('manager');

  await expect(manager[method](path, input)).rejects.toMatchObject({ status: 403 });
});

test('a member of a VAT group gives its own number', async () => {
  const shop = await openRegisteredShop();
  await shop.patch('/company', { vatNumber: '300000000010003' });

  await expect(shop.join()).rejects.toMatchObject({ fields: { memberTin: 'notSaudiTin' } });
  await shop.join({ memberTin: '3101020304' });
  expect(requestOf(shop)).toContain('3101020304');
});

test("the simulation is asked for the simulation's certificate", async () => {
  const shop = await openRegisteredShop();
  shop.server.services.eInvoicing = shop.connect({
    url: shop.gateway.url.replace('core', 'simulation'),
  });

  await shop.join();

  expect(requestOf(shop)).toContain('PREZATCA-Code-Signing');
});

test('a certificate does not cross between the simulation and the live gateway', async () => {
  const shop = await openJoinedShop();

  shop.server.services.eInvoicing = shop.connect({
    url: shop.gateway.url.replace('core', 'simulation'),
  });

  expect(await shop.standing()).toBe('mustRejoin');
});

test('the key and the secret are in no answer, log or row', async () => {
  const lines = [];
  const log = pino({ level: 'trace' }, { write: (line) => lines.push(line) });
  const shop = await openRegisteredShop({ log, connection: { log } });
  const joined = await shop.join();
  shop.gateway.answerNext('lost');
  const sold = await shop.eInvoiceOf(await shop.sell());

  const database = shop.server.db.$client;
  const sealed = database.prepare('select sealed from e_invoice_secrets').pluck().get();
  const { privateKey, secret } = shop.server.services.eInvoicing.vault.open(sealed);
  const everything =
    JSON.stringify([joined, sold, lines]) + database.serialize().toString('latin1');

  expect(
    everything.includes(privateKey.export({ type: 'pkcs8', format: 'pem' }).split('\n')[1]),
  ).toBe(false);
  expect(everything.includes(secret)).toBe(false);
});
