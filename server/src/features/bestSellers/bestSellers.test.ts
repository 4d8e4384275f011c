import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

async function sellNew(shop, qty) {
  return (await shop.sell({ qty: units(qty) })).lines[0].productId;
}

const bestSellersOf = async (shop, branchId = shop.branchId) =>
  (await shop.get(`/branches/${branchId}/best-sellers`)).productIds;

test('best sellers go by quantity over this month and the last', async () => {
  const shop = await openShop();
  const soldInMarch = await sellNew(shop, 5);
  shop.server.setTime('2027-04-01T09:00:00Z');
  const [slow, quick] = [await sellNew(shop, 2), await sellNew(shop, 9)];

  expect(await bestSellersOf(shop)).toEqual([quick, soldInMarch, slow]);
});

test('each branch has its own best sellers', async () => {
  const shop = await openShop();
  await sellNew(shop, 5);

  expect(await bestSellersOf(shop, (await shop.addBranch()).id)).toEqual([]);
});

test('an archived product is no best seller', async () => {
  const shop = await openShop();

  await shop.delete(`/products/${await sellNew(shop, 5)}`);

  expect(await bestSellersOf(shop)).toEqual([]);
});
