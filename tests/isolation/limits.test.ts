import { randomUUID } from 'node:crypto';
import { limits } from '@mizan/domain/limits';
import { branches } from '../../server/src/db/schema/companies';
import { riyals, units } from '../support/amounts';
import { openShop } from '../support/shop';
import { openStream } from '../support/stream';
import { connectSite, sampleOrder } from '../support/website';
import { send } from './send';

const NEXT_MINUTE = '2027-03-10T09:01:00Z';

const times = (count, make) => Array.from({ length: count }, make);

function spendAllButOne({ server }, callerId, perMinute) {
  times(perMinute - 1, () => server.services.rates.count(callerId, perMinute));
}

async function shopWithOneRequestLeft() {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  spendAllButOne(shop, cashier.user.id, 60_000);
  return { shop, cashier };
}

test('a phone brings 1,000 queued sales within one minute', async () => {
  const shop = await openShop();
  const service = await shop.addProduct({ isService: true });
  const body = {
    status: 'issued',
    branchId: shop.branchId,
    lines: [{ productId: service.id, qty: units(1), unitPrice: riyals(20) }],
    payments: [{ method: 'cash', amount: riyals(23) }],
  };

  for (let sale = 0; sale < 1000; sale++) {
    await send(shop.server, shop, { method: 'POST', path: '/invoices', body });
  }

  expect(shop.accountBalance('cash')).toBe(riyals(23_000));
});

test('forty phones at one address sign in and listen', async () => {
  const shop = await openShop();

  const cashiers = await Promise.all(times(40, () => shop.hire('staff')));
  const streams = await Promise.all(cashiers.map((cashier) => openStream(cashier)));

  expect(streams.map(({ status }) => status)).toEqual(times(40, () => 200));
});

test("a user's 60,001st request in a minute is refused, and no colleague's", async () => {
  const { shop, cashier } = await shopWithOneRequestLeft();
  await cashier.get('/branches');

  await expect(cashier.get('/branches')).rejects.toMatchObject({ status: 429 });
  expect((await shop.get('/branches')).items).toHaveLength(1);
});

test('a user is served again in the next minute', async () => {
  const { shop, cashier } = await shopWithOneRequestLeft();
  await cashier.get('/branches');

  shop.server.setTime(NEXT_MINUTE);

  expect((await cashier.get('/branches')).items).toHaveLength(1);
});

test("a website's 6,001st signed delivery in a minute is refused, and unsigned ones do not count", async () => {
  const shop = await openShop();
  const site = await connectSite(shop);
  spendAllButOne(shop, site.id, 6000);

  await expect(site.send('orders', sampleOrder, 'a guess')).rejects.toMatchObject({ status: 401 });
  expect(await site.order()).toMatchObject({ status: 'new' });
  await expect(site.order()).rejects.toMatchObject({ status: 429 });
});

test("a user's 51st stream is refused", async () => {
  const shop = await openShop();
  const streams = await Promise.all(times(50, () => openStream(shop)));

  expect(streams.map(({ status }) => status)).toEqual(times(50, () => 200));
  expect((await openStream(shop)).status).toBe(429);
});

test('a 201st branch is refused', async () => {
  const shop = await openShop();
  const rows = times(198, () => ({ id: randomUUID(), companyId: shop.company.id, name: 'فرع' }));
  shop.server.db.insert(branches).values(rows).run();
  await shop.addBranch();

  await expect(shop.addBranch()).rejects.toMatchObject({ code: 'tooManyBranches' });
});

test('a page holds at most 200', async () => {
  const shop = await openShop();

  expect((await shop.get('/products', { limit: 200 })).items).toEqual([]);
  await expect(shop.get('/products', { limit: 201 })).rejects.toMatchObject({
    fields: { limit: 'tooLarge' },
  });
});

test('a body over a megabyte is refused', async () => {
  const shop = await openShop();

  await expect(shop.addCustomer({ name: 'x'.repeat(1024 * 1024) })).rejects.toMatchObject({
    status: 413,
  });
});

test('an invoice of 2,000 lines fits', async () => {
  const shop = await openShop();
  const product = await shop.addProduct();
  const lines = times(2000, () => ({ productId: product.id, qty: units(1), unitPrice: riyals(1) }));

  expect((await shop.sell({ product, lines, status: 'draft' })).total).toBe(riyals(2300));
});

test('a longer list is refused before its elements are checked', async () => {
  const shop = await openShop();

  const { fields } = await shop
    .sell({ lines: times(2001, () => ({})) })
    .catch((refusal) => refusal);

  expect(fields).toEqual({ lines: 'tooMany' });
});

test.each([33, 5000, 400_000])('a body nested %i deep is refused', async (depth) => {
  const shop = await openShop();
  const body = `{"name":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  const headers = { 'Content-Type': 'application/json', 'Idempotency-Key': 'one-key' };

  await expect(shop.post('/parties', body, headers)).rejects.toMatchObject({
    fields: { request: 'invalid' },
  });
});

test('the largest quantity at the largest price is refused', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ isService: true, price: limits.amount });

  await expect(shop.sell({ product, qty: limits.quantity })).rejects.toMatchObject({
    code: 'totalTooLarge',
  });
});

test.each([
  ['on one line', [limits.quantity]],
  ['over several lines', [units(1), units(1)]],
])('a sale whose cost passes the largest amount %s is refused', async (_how, quantities) => {
  const shop = await openShop();
  const product = await shop.addProduct({ cost: limits.amount });
  const lines = quantities.map((qty) => ({ productId: product.id, qty, unitPrice: 1 }));

  await expect(shop.sell({ product, lines, overrideStock: true })).rejects.toMatchObject({
    code: 'totalTooLarge',
  });
});

test('a NUL, or half of a surrogate pair, is dropped from a text', async () => {
  const shop = await openShop();

  const { id } = await shop.addCustomer({ name: 'مقهى\0 الأصيل 😀\uD83D' });

  expect((await shop.get(`/parties/${id}`)).name).toBe('مقهى الأصيل 😀');
});

test('an object in the place of a date that another is compared with is refused', async () => {
  const shop = await openShop();
  const event = { title: 'اجتماع', start: { toString: 1 }, end: '2027-03-11T11:00+03:00' };

  await expect(shop.post('/events', event)).rejects.toMatchObject({ status: 400 });
});

test('an upper-case id is kept as it was sent', async () => {
  const shop = await openShop();
  const customer = { id: 'ABCDEF01-2345-4678-9ABC-DEF012345678' };
  await shop.addCustomer(customer);

  await shop.sell({ customer });

  expect(await shop.balanceOf(customer)).toBe(riyals(23));
});
