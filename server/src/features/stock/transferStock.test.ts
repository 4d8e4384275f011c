import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { transfer } from '@mizan/tests/stock';

async function openTwoBranches() {
  const shop = await openShop();
  const tea = await shop.addProduct({ cost: riyals(12), stock: units(10) });
  return { shop, tea, olaya: await shop.addBranch() };
}

test('a transfer moves each of its lines to the other branch', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  const coffee = await shop.addProduct({ stock: units(5) });
  const lines = [
    { productId: tea.id, qty: units(4) },
    { productId: coffee.id, qty: units(0.5) },
  ];

  await shop.post('/stock-transfers', { fromBranchId: shop.branchId, toBranchId: olaya.id, lines });

  expect(await shop.stockOf(tea)).toBe(units(6));
  expect(await shop.stockOf(tea, olaya.id)).toBe(units(4));
  expect(await shop.stockOf(coffee, olaya.id)).toBe(units(0.5));
});

test('goods sell at the same cost after a transfer', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  await shop.patch(`/products/${tea.id}`, { cost: riyals(99) });
  await transfer(shop, tea, units(10), olaya);

  await shop.sell({ product: tea, branchId: olaya.id });

  expect(shop.accountBalance('costOfGoods')).toBe(riyals(12));
  expect(shop.accountBalance('inventory')).toBe(riyals(108));
});

test('a transfer of more than the branch holds is refused', async () => {
  const { shop, tea, olaya } = await openTwoBranches();

  await expect(transfer(shop, tea, units(11), olaya)).rejects.toMatchObject({
    fields: { 'lines[0].qty': 'insufficientStock' },
  });
});

test('the owner can override the stock rule', async () => {
  const { shop, tea, olaya } = await openTwoBranches();

  await transfer(shop, tea, units(11), olaya, { overrideStock: true });

  expect(await shop.stockOf(tea)).toBe(units(-1));
});

test('a manager cannot override it', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  const manager = await shop.hire('manager');

  await expect(
    transfer(manager, tea, units(11), olaya, { overrideStock: true }),
  ).rejects.toMatchObject({ code: 'notAllowed' });
});

test('staff send stock to a branch that is not theirs', async () => {
  const { shop, tea, olaya } = await openTwoBranches();

  await transfer(await shop.hire('staff'), tea, units(3), olaya);

  expect(await shop.stockOf(tea, olaya.id)).toBe(units(3));
});

test('staff cannot take stock from a branch that is not theirs', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  const cashier = await shop.hire('staff', { branchIds: [olaya.id] });

  await expect(
    transfer(cashier, tea, units(1), olaya, { fromBranchId: shop.branchId }),
  ).rejects.toMatchObject({ code: 'notYourBranch' });
});

test('a branch cannot send to itself', async () => {
  const { shop, tea } = await openTwoBranches();

  await expect(transfer(shop, tea, units(1), { id: shop.branchId })).rejects.toMatchObject({
    fields: { toBranchId: 'sameBranch' },
  });
});

test("stock cannot go to another company's branch", async () => {
  const { shop, tea } = await openTwoBranches();
  const neighbour = await openShop({ server: shop.server });

  await expect(transfer(shop, tea, units(1), { id: neighbour.branchId })).rejects.toMatchObject({
    status: 404,
  });
});

test('stock cannot go to an archived branch', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  await shop.post(`/branches/${olaya.id}/archive`);

  await expect(transfer(shop, tea, units(1), olaya)).rejects.toMatchObject({
    code: 'branchArchived',
  });
});

test('a service cannot be transferred', async () => {
  const { shop, olaya } = await openTwoBranches();
  const delivery = await shop.addProduct({ isService: true });

  await expect(transfer(shop, delivery, units(1), olaya)).rejects.toMatchObject({
    code: 'serviceHasNoStock',
  });
});

test('the receiving branch sees the transfer', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  const { id } = await transfer(shop, tea, units(2), olaya);
  const receiver = await shop.hire('staff', { branchIds: [olaya.id] });

  expect((await receiver.get('/stock-transfers')).items).toMatchObject([{ id }]);
  expect((await receiver.get(`/stock-transfers/${id}`)).lines).toMatchObject([{ qty: units(2) }]);
});

test('a third branch does not', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  const { id } = await transfer(shop, tea, units(2), olaya);
  const outsider = await shop.hire('manager', { branchIds: [(await shop.addBranch('جدة')).id] });

  expect((await outsider.get('/stock-transfers')).items).toEqual([]);
  await expect(outsider.get(`/stock-transfers/${id}`)).rejects.toMatchObject({ status: 403 });
});
