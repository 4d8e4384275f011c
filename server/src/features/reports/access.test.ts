import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { reportRoutes } from './routes';

/** Asks for every report, and answers with the paths that did not refuse. */
async function allowedPaths(shop, role, query = {}) {
  const member = await shop.hire(role);
  const party = await shop.addCustomer();
  const product = await shop.addProduct();
  const needed = { account: 'cash', productId: product.id, ...query };
  const allowed = [];
  for (const { path, schema } of reportRoutes) {
    const own = Object.entries(needed).filter(([name]) => name in schema.fields);
    const { status } = await member
      .request('get', path.replace(':id', party.id))
      .query(Object.fromEntries(own));
    if (status !== 403) allowed.push(path);
  }
  return allowed;
}

test('staff are refused every report and every file', async () => {
  const shop = await openShop();

  expect(await allowedPaths(shop, 'staff')).toEqual([]);
});

test("a manager is refused every report of another's branch", async () => {
  const shop = await openShop();
  const olaya = await shop.addBranch();

  expect(await allowedPaths(shop, 'manager', { branchId: olaya.id })).toEqual([]);
});

test('a manager is refused only the books of the whole company', async () => {
  const shop = await openShop();

  const allowed = await allowedPaths(shop, 'manager');

  expect(reportRoutes.map(({ path }) => path).filter((path) => !allowed.includes(path))).toEqual([
    '/reports/trial-balance',
    '/reports/trial-balance.csv',
    '/reports/balance-sheet',
    '/reports/balance-sheet.csv',
    '/reports/journal',
  ]);
});

test.each([
  ['profit', { sales: riyals(20) }],
  ['sales-by-period', { sales: riyals(20) }],
  ['sales-by-product', { sales: riyals(20) }],
  ['sales-by-branch', { sales: riyals(20) }],
  ['aging', { totals: { balance: riyals(20) } }],
  ['cash-flow', { closing: riyals(3) }],
  ['vat-return', { due: riyals(3) }],
  ['stock-value', { value: riyals(12) }],
  ['ledger?account=sales', { credit: riyals(20), items: [{ amount: riyals(-20) }] }],
])("a manager's %s covers only their branches", async (name, expected) => {
  const shop = await openShop();
  const olaya = await shop.addBranch();
  const product = await shop.addProduct({ stock: units(2) });
  await shop.adjustStock(product, units(50), { branchId: olaya.id });
  for (const branchId of [shop.branchId, olaya.id]) {
    await shop.sell({ product, branchId, payments: [{ method: 'cash', amount: riyals(3) }] });
  }
  const manager = await shop.hire('manager');

  expect(await manager.get(`/reports/${name}`)).toMatchObject(expected);
});

test("another company's trade is in no report", async () => {
  const shop = await openShop();
  await shop.sell();
  const neighbour = await openShop({ server: shop.server });

  expect((await neighbour.get('/reports/trial-balance')).debit).toBe(0);
  expect((await neighbour.get('/reports/aging')).items).toEqual([]);
  expect((await neighbour.get('/reports/sales-by-product')).items).toEqual([]);
});
