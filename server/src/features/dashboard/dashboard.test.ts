import { riyals, units } from '@mizan/tests/amounts';
import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { buy, returnFrom } from '@mizan/tests/trade';

const today = { from: '2027-03-10', to: '2027-03-10' };

test("the day's tiles show its sales, receipts, payments and expenses", async () => {
  const shop = await openShop();
  await shop.sell({ qty: units(3), payments: [{ method: 'card', amount: riyals(50) }] });
  await buy(shop, { payments: [{ method: 'cash', amount: riyals(7) }] });
  await spend(shop, { amount: riyals(115), vat: riyals(15) });

  expect(await shop.get('/dashboard')).toMatchObject({
    today: { sales: riyals(60), receipts: riyals(50), payments: riyals(7), expenses: riyals(100) },
    receivables: riyals(19),
    payables: riyals(4.5),
  });
});

test('the month is set against only the same days of last month', async () => {
  const shop = await openShop();
  for (const day of ['02-10', '02-11', '03-01', '03-10']) {
    await shop.sell({ soldAt: `2027-${day}T09:00:00Z` });
  }

  expect(await shop.get('/dashboard')).toMatchObject({
    month: { sales: riyals(40) },
    lastMonthSales: riyals(20),
  });
});

test('the chart has 30 days, ending with today', async () => {
  const shop = await openShop();
  await shop.sell();

  const { dailySales } = await shop.get('/dashboard');

  expect(dailySales).toHaveLength(30);
  expect(dailySales.at(-1)).toEqual({ ...today, sales: riyals(20) });
});

test("a tile's list holds the records that add up to it", async () => {
  const shop = await openShop();
  await returnFrom(shop, await shop.sell({ qty: units(3) }));

  expect(await shop.get('/dashboard/records', { figure: 'sales', ...today })).toMatchObject({
    total: riyals(40),
    items: [
      { source: 'creditNote', amount: riyals(-20) },
      { source: 'invoice', amount: riyals(60) },
    ],
  });
});

test("an invoice collected in another branch leaves its own branch's receivables", async () => {
  const shop = await openShop();
  const olaya = await shop.addBranch();

  await shop.collect({ invoice: await shop.sell(), amount: riyals(23), branchId: olaya.id });

  expect((await shop.get('/dashboard', { branchId: shop.branchId })).receivables).toBe(0);
});

test('a sale sent to the owner waits for the owner alone', async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager');

  await manager.sell({ status: 'draft', sendToOwner: true });

  expect((await shop.get('/dashboard')).waiting.heldSales).toBe(1);
  expect((await manager.get('/dashboard')).waiting.heldSales).toBe(0);
});

test("staff see only their own branches' day", async () => {
  const shop = await openShop();
  const olaya = await shop.addBranch();
  await shop.sell();
  await shop.sell({ branchId: olaya.id, overrideStock: true });

  const dashboard = await (await shop.hire('staff')).get('/dashboard');

  expect(dashboard.today.sales).toBe(riyals(20));
  expect(Object.keys(dashboard).join()).not.toMatch(/month|daily|receivables|payables/i);
});

test("staff can list today's records, and no earlier ones", async () => {
  const cashier = await (await openShop()).hire('staff');
  const list = (period) => cashier.get('/dashboard/records', { figure: 'sales', ...period });

  await expect(list(today)).resolves.toMatchObject({ total: 0 });
  await expect(list({ ...today, from: '2027-03-09' })).rejects.toMatchObject({ status: 403 });
  await expect(list({})).rejects.toMatchObject({ status: 403 });
});
