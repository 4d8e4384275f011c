import { riyals, units } from '@mizan/tests/amounts';
import { countShelf, decideCount, holdASale } from '@mizan/tests/counting';
import { openShop } from '@mizan/tests/shop';

async function shopWithTea() {
  const shop = await openShop();
  return { shop, tea: await shop.addProduct({ stock: units(10) }) };
}

test('a count shows its difference and value, and moves nothing until approved', async () => {
  const { shop, tea } = await shopWithTea();

  const count = await countShelf(shop, tea, units(8));

  expect(count.lines).toMatchObject([{ difference: units(-2), value: riyals(-24) }]);
  expect(await shop.stockOf(tea)).toBe(units(10));
});

test('approving posts losses and gains as one entry in cost of goods', async () => {
  const { shop, tea } = await shopWithTea();
  const dates = await shop.addProduct({ cost: riyals(5), stock: units(3) });
  const count = await shop.post('/stock-counts', {
    branchId: shop.branchId,
    lines: [
      { productId: tea.id, qty: 0 },
      { productId: dates.id, qty: units(4) },
    ],
  });

  await decideCount(shop, count);

  expect([await shop.stockOf(tea), await shop.stockOf(dates)]).toEqual([0, units(4)]);
  expect((await shop.get('/reports/ledger', { account: 'costOfGoods' })).items).toMatchObject([
    { source: 'stockCount', refId: count.id, amount: riyals(115) },
  ]);
});

test('a product that the branch never held is counted in as opening stock', async () => {
  const shop = await openShop();

  await decideCount(shop, await countShelf(shop, await shop.addProduct(), units(5)));

  expect(shop.accountBalance('equity')).toBe(riyals(-60));
});

test('a rejected count keeps its differences and moves nothing', async () => {
  const { shop, tea } = await shopWithTea();

  const count = await decideCount(shop, await countShelf(shop, tea, units(8)), 'rejected');

  expect(count).toMatchObject({ status: 'rejected', lines: [{ difference: units(-2) }] });
  expect(await shop.stockOf(tea)).toBe(units(10));
});

test('a count is decided once', async () => {
  const { shop, tea } = await shopWithTea();
  const count = await decideCount(shop, await countShelf(shop, tea, units(8)));

  await expect(decideCount(shop, count)).rejects.toMatchObject({ code: 'countDecided' });
});

test('a count waits for sales held for the owner', async () => {
  const { shop, tea } = await shopWithTea();
  await holdASale(shop);
  const count = await countShelf(shop, tea, units(8));

  await expect(decideCount(shop, count)).rejects.toMatchObject({ code: 'salesStillHeld' });
});

test('staff count, but see no value and cannot approve', async () => {
  const { shop, tea } = await shopWithTea();
  const cashier = await shop.hire('staff');

  const count = await countShelf(cashier, tea, units(8));

  expect(count.lines[0]).not.toHaveProperty('value');
  await expect(decideCount(cashier, count)).rejects.toMatchObject({ status: 403 });
});

test("the branch's manager is asked to review, and the counter hears the answer", async () => {
  const { shop, tea } = await shopWithTea();
  const [manager, cashier] = [await shop.hire('manager'), await shop.hire('staff')];

  await decideCount(manager, await countShelf(cashier, tea, units(8)));

  expect(await manager.notifications()).toMatchObject([{ title: 'جرد ينتظر مراجعتك' }]);
  expect(await cashier.notifications()).toMatchObject([{ title: 'اعتُمد الجرد' }]);
});

test("another branch's manager neither lists nor approves a count", async () => {
  const { shop, tea } = await shopWithTea();
  const manager = await shop.hire('manager', { branchIds: [(await shop.addBranch()).id] });
  const count = await countShelf(shop, tea, units(8));

  expect((await manager.get('/stock-counts')).items).toEqual([]);
  await expect(decideCount(manager, count)).rejects.toMatchObject({ status: 403 });
});

test('a service cannot be counted', async () => {
  const shop = await openShop();
  const delivery = await shop.addProduct({ isService: true });

  await expect(countShelf(shop, delivery, 0)).rejects.toMatchObject({ code: 'serviceHasNoStock' });
});

test('a product listed twice is refused', async () => {
  const { shop, tea } = await shopWithTea();
  const line = { productId: tea.id, qty: units(1) };

  await expect(
    shop.post('/stock-counts', { branchId: shop.branchId, lines: [line, line] }),
  ).rejects.toMatchObject({ code: 'countedTwice' });
});
