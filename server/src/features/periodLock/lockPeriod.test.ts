import { riyals, units } from '@mizan/tests/amounts';
import { lockThrough, moveMoney } from '@mizan/tests/books';
import { closeDrawer, countShelf, decideCount } from '@mizan/tests/counting';
import { setOpeningBalance, spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { transfer } from '@mizan/tests/stock';
import { buy, returnFrom, voidDocument } from '@mizan/tests/trade';

const FEBRUARY = '2027-02-20T09:00:00Z';

test('a queued sale from a locked period is posted on the first open day, and says so', async () => {
  const shop = await openShop();
  await lockThrough(shop, '2027-02-28');

  expect(await shop.sell({ soldAt: FEBRUARY })).toMatchObject({
    date: '2027-03-01',
    postedLate: true,
  });
});

test('money cannot be moved on the last locked day', async () => {
  const shop = await openShop();
  await lockThrough(shop, '2027-02-28');

  await expect(moveMoney(shop, 'deposit', 1, { date: '2027-02-28' })).rejects.toMatchObject({
    code: 'periodLocked',
  });
});

test('nothing of any kind posts in a locked period', async () => {
  const shop = await openShop();
  const records = await lockAfter(shop, () => tradeInEveryWay(shop));
  const before = rowsThrough(shop, '2027-02-28');

  await tradeInEveryWay(shop);
  await undoInEveryWay(shop, records);

  expect(rowsThrough(shop, '2027-02-28')).toEqual(before);
  expect(rowsThrough(shop, '2027-03-31')).not.toEqual(before);
});

/** Dates in February whatever can be given a date. */
async function tradeInEveryWay(shop) {
  const date = FEBRUARY.slice(0, 10);
  const product = await shop.addProduct({ stock: units(10) });
  const customer = await shop.addCustomer();
  await setOpeningBalance(shop, customer, riyals(50), { date }).catch(unlessLocked);
  const invoice = await shop.sell({ product, customer, qty: units(2), soldAt: FEBRUARY });
  return {
    customer,
    invoice,
    bill: await buy(shop, { product, qty: units(2) }),
    voucher: await shop.collect({ invoice, amount: riyals(5), at: FEBRUARY }),
    expense: await spend(shop, { amount: riyals(5), at: FEBRUARY, date }),
    move: await moveMoney(shop, 'deposit', riyals(5), { date }).catch(unlessLocked),
  };
}

async function undoInEveryWay(shop, { customer, invoice, bill, voucher, expense, move }) {
  for (const path of [
    `vouchers/${voucher.id}`,
    `expenses/${expense.id}`,
    `money-moves/${move.id}`,
  ]) {
    await shop.post(`/${path}/reversal`, { reason: 'خطأ' });
  }
  for (const document of [invoice, bill]) {
    await returnFrom(shop, document);
    await voidDocument(shop, document);
  }
  await setOpeningBalance(shop, customer, riyals(70)).catch(unlessLocked);
}

function unlessLocked(refusal) {
  if (refusal.code !== 'periodLocked') throw refusal;
}

function rowsThrough({ server }, day) {
  return ['journal_entries', 'stock_moves', 'open_items', 'allocations', 'documents'].map((table) =>
    server.db.$client.prepare(`select count(*) from ${table} where date <= ?`).pluck().get(day),
  );
}

/** Runs `prepare` in February, then locks that month from 10 March. */
async function lockAfter(shop, prepare) {
  shop.server.setTime(FEBRUARY);
  const prepared = await prepare();
  shop.server.setTime('2027-03-10T09:00:00Z');
  await lockThrough(shop, '2027-02-28');
  return prepared;
}

test('a count made in a locked period posts its loss on the day of approval', async () => {
  const shop = await openShop();
  const count = await lockAfter(shop, async () =>
    countShelf(shop, await shop.addProduct({ stock: units(10) }), units(8)),
  );

  await decideCount(shop, count);

  expect((await shop.get('/reports/stock-value', { asOf: '2027-02-28' })).value).toBe(riyals(120));
  expect((await shop.get('/reports/profit', { from: '2027-03-10' })).costOfGoods).toBe(riyals(24));
});

test("a shortage in a locked period's takings is an expense of the day of closing", async () => {
  const shop = await openShop();
  await lockAfter(shop, () =>
    shop.sell({ customer: null, payments: [{ method: 'cash', amount: riyals(23) }] }),
  );

  await closeDrawer(shop, riyals(20));

  expect((await shop.get('/reports/profit', { from: '2027-03-10' })).expenses).toBe(riyals(3));
});

test("a transfer leaves a branch's stock in the locked period as it was", async () => {
  const shop = await openShop();
  const product = await lockAfter(shop, () => shop.addProduct({ stock: units(10) }));

  await transfer(shop, product, units(4), await shop.addBranch());

  const query = { asOf: '2027-02-28', branchId: shop.branchId };
  expect((await shop.get('/reports/stock-value', query)).value).toBe(riyals(120));
});

test('today cannot be locked', async () => {
  const shop = await openShop();

  await expect(lockThrough(shop, '2027-03-10')).rejects.toMatchObject({ code: 'dayNotOver' });
});

test('a period that is opened again takes records on their own day', async () => {
  const shop = await openShop();
  await lockThrough(shop, '2027-02-28');

  await lockThrough(shop, null);

  expect(await shop.sell({ soldAt: FEBRUARY })).toMatchObject({ date: '2027-02-20' });
});

test('only the owner locks a period', async () => {
  const manager = await (await openShop()).hire('manager');

  await expect(lockThrough(manager, '2027-02-28')).rejects.toMatchObject({ status: 403 });
});
