import { riyals, units } from '@mizan/tests/amounts';
import { moveMoney } from '@mizan/tests/books';
import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { buy } from '@mizan/tests/trade';

test('cash flow runs from the opening balance, by source, to the closing one', async () => {
  const shop = await openShop();
  await moveMoney(shop, 'opening', riyals(500), { account: 'cash', date: '2027-02-01' });
  await shop.sell({ customer: null, payments: [{ method: 'cash', amount: riyals(23) }] });
  await spend(shop, { amount: riyals(100), method: 'cash' });

  const { accounts } = await shop.get('/reports/cash-flow', { from: '2027-03-01' });

  expect(accounts[0]).toEqual({
    account: 'cash',
    opening: riyals(500),
    rows: [
      { source: 'invoice', moneyIn: riyals(23), moneyOut: 0 },
      { source: 'expense', moneyIn: 0, moneyOut: riyals(100) },
    ],
    closing: riyals(423),
  });
});

test('the two sides of the trial balance are equal', async () => {
  const shop = await openShop();
  await shop.sell({ qty: units(3) });

  expect(await shop.get('/reports/trial-balance')).toMatchObject({
    debit: riyals(105),
    credit: riyals(105),
  });
});

test('on the balance sheet, assets equal liabilities and equity with its profit', async () => {
  const shop = await openShop();
  await shop.sell({ qty: units(3) });

  expect(await shop.get('/reports/balance-sheet')).toMatchObject({
    assets: { total: riyals(69) },
    liabilities: { total: riyals(9) },
    equity: { total: riyals(60) },
    retainedProfit: riyals(24),
  });
});

test('once the VAT is paid, none is left on either side of the balance sheet', async () => {
  const shop = await openShop();
  await shop.sell({ unitPrice: riyals(1000) });
  await spend(shop, { amount: riyals(115), vat: riyals(15) });

  await moveMoney(shop, 'vatPayment', riyals(135));

  expect(await shop.get('/reports/balance-sheet')).toMatchObject({
    assets: { total: riyals(900) },
    liabilities: { total: 0 },
  });
});

test('more VAT paid than collected is an asset, by the difference', async () => {
  const shop = await openShop();
  await shop.sell();
  await spend(shop, { amount: riyals(115), vat: riyals(15) });

  const { assets } = await shop.get('/reports/balance-sheet');

  expect(assets.rows).toContainEqual({ account: 'vatRefundable', amount: riyals(12) });
});

test("a ledger's running balance carries from page to page", async () => {
  const shop = await openShop();
  for (const [date, amount] of [
    ['02-01', 1],
    ['03-01', 10],
    ['03-02', 100],
    ['03-02', 1000],
  ]) {
    await moveMoney(shop, 'capital', riyals(amount), { date: `2027-${date}` });
  }
  const query = { account: 'bank', from: '2027-03-01' };

  const first = await shop.get('/reports/ledger', { ...query, limit: 1 });
  const rest = await shop.get('/reports/ledger', { ...query, cursor: first.nextCursor });

  expect([...first.items, ...rest.items].map((line) => line.balance)).toEqual(
    [1111, 111, 11].map(riyals),
  );
  expect(first).toMatchObject({ opening: riyals(1), closing: riyals(1111) });
});

test('a ledger line names its record and its party', async () => {
  const shop = await openShop();
  const invoice = await shop.sell();

  const { items } = await shop.get('/reports/ledger', { account: 'receivables' });

  expect(items).toMatchObject([
    { source: 'invoice', refId: invoice.id, number: 1, subject: 'مقهى الأصيل' },
  ]);
});

test("a branch's stock is worth its quantity at the company's average", async () => {
  const shop = await openShop();
  const olaya = await shop.addBranch();
  const product = await shop.addProduct();
  await buy(shop, { product, qty: units(10), unitPrice: riyals(10) });
  await buy(shop, { product, qty: units(10), unitPrice: riyals(20), branchId: olaya.id });

  const { items } = await shop.get('/reports/stock-value', { branchId: olaya.id });

  expect(items).toMatchObject([{ qty: units(10), value: riyals(150) }]);
});

test('stock value as of a past day leaves out what moved since', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(10) });
  shop.server.setTime('2027-03-12T09:00:00Z');
  await shop.sell({ product, qty: units(10) });

  expect((await shop.get('/reports/stock-value', { asOf: '2027-03-11' })).value).toBe(riyals(120));
  expect((await shop.get('/reports/stock-value')).items).toEqual([]);
});
