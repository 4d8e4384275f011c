import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

test("a product's first stock in a branch is the owner's equity, not profit", async () => {
  const shop = await openShop();

  await shop.addProduct({ cost: riyals(12), stock: units(10) });

  expect(shop.accountBalance('equity')).toBe(riyals(-120));
});

test('a later loss is cost of goods', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ cost: riyals(12), stock: units(10) });

  await shop.adjustStock(tea, units(-2));

  expect(shop.accountBalance('costOfGoods')).toBe(riyals(24));
});

test('an adjustment cannot take stock below zero', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ stock: units(1) });

  await expect(shop.adjustStock(tea, units(-2))).rejects.toMatchObject({
    code: 'insufficientStock',
  });
});

test('staff cannot adjust stock', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct();
  const cashier = await shop.hire('staff');

  await expect(cashier.adjustStock(tea, units(1))).rejects.toMatchObject({ status: 403 });
});
