import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { transfer } from '@mizan/tests/stock';
import { createContext } from '../../context';
import { countLowStock } from './lowStock';

async function shopWithTea(stock) {
  const shop = await openShop();
  return { shop, tea: await shop.addProduct({ stock: units(stock), reorderLevel: units(5) }) };
}

const lowStockOf = async (member, query = {}) => (await member.get('/low-stock', query)).items;
const alertsOf = async (member) =>
  (await member.notifications()).filter(({ type }) => type === 'lowStock');

test('stock at its reorder level is low', async () => {
  const { shop, tea } = await shopWithTea(6);

  await shop.sell({ product: tea });

  expect(await lowStockOf(shop)).toMatchObject([{ productId: tea.id, qty: units(5) }]);
});

test('stock is low by the branch, whatever the others hold', async () => {
  const { shop, tea } = await shopWithTea(100);
  const olaya = await shop.addBranch();

  await transfer(shop, tea, units(2), olaya);

  expect(await lowStockOf(shop)).toMatchObject([{ branchId: olaya.id }]);
  expect(await lowStockOf(await shop.hire('manager'))).toEqual([]);
});

test('a product counts once for each branch where it is low', async () => {
  const { shop, tea } = await shopWithTea(6);
  const olaya = await shop.addBranch();
  await transfer(shop, tea, units(3), olaya);
  const context = createContext(shop.server.services, shop.user.id);

  expect([countLowStock(context), countLowStock(context, olaya.id)]).toEqual([2, 1]);
});

test('the list pages', async () => {
  const { shop, tea } = await shopWithTea(1);
  await shop.addProduct({ stock: units(1), reorderLevel: units(5) });
  const { nextCursor } = await shop.get('/low-stock', { limit: 1 });

  expect(await lowStockOf(shop, { cursor: nextCursor })).toMatchObject([{ productId: tea.id }]);
});

test('restocking takes a product off the list', async () => {
  const { shop, tea } = await shopWithTea(2);

  await shop.adjustStock(tea, units(4));

  expect(await lowStockOf(shop)).toEqual([]);
});

test('raising the reorder level puts a product on the list', async () => {
  const { shop, tea } = await shopWithTea(8);

  await shop.patch(`/products/${tea.id}`, { reorderLevel: units(8) });

  expect(await lowStockOf(shop)).toHaveLength(1);
});

test('a product with no reorder level is never low', async () => {
  const shop = await openShop();

  await shop.sell({ product: await shop.addProduct({ stock: units(1) }) });

  expect(await lowStockOf(shop)).toEqual([]);
});

test('an archived product is not low', async () => {
  const { shop, tea } = await shopWithTea(2);

  await shop.delete(`/products/${tea.id}`);

  expect(await lowStockOf(shop)).toEqual([]);
});

test('an archived branch is not low on anything', async () => {
  const { shop, tea } = await shopWithTea(9);
  await transfer(shop, tea, units(9), await shop.addBranch());

  await shop.post(`/branches/${shop.branchId}/archive`);

  expect(await lowStockOf(shop)).toEqual([]);
});

test("the branch's manager is told once, and the owner is not", async () => {
  const { shop, tea } = await shopWithTea(6);
  const manager = await shop.hire('manager');
  const cashier = await shop.hire('staff');

  await cashier.sell({ product: tea });
  await cashier.sell({ product: tea });

  expect(await alertsOf(manager)).toMatchObject([{ refType: 'product', refId: tea.id }]);
  expect(await alertsOf(shop)).toEqual([]);
});

test('the owner is told where the branch has no manager', async () => {
  const { shop, tea } = await shopWithTea(6);

  await (await shop.hire('staff')).sell({ product: tea });

  expect(await alertsOf(shop)).toMatchObject([{ body: 'المتبقي في الرئيسي: 5 علبة' }]);
});

test('a small first delivery alerts nobody', async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager');

  await shop.addProduct({ stock: units(2), reorderLevel: units(5) });

  expect(await alertsOf(manager)).toEqual([]);
});
