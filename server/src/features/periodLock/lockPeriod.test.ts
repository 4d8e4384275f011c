import { riyals, units } from '@mizan/tests/amounts';
import { lockThrough, moveMoney } from '@mizan/tests/books';
import { setOpeningBalance, spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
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
  shop.server.setTime(FEBRUARY);
  const records = await tradeInEveryWay(shop);
  shop.server.setTime('2027-03-10T09:00:00Z');
  await lockThrough(shop, '2027-02-28');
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
  for (const path of [`vouchers/${voucher.id}`, `expenses/${expense.id}`, `money-moves/${move.id}`])
    await shop.post(`/${path}/reversal`, { reason: 'خطأ' });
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
