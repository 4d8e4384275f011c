import { riyals } from '@mizan/tests/amounts';
import { at, closeDrawer, drawerOf } from '@mizan/tests/counting';
import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

const inCash = [{ method: 'cash', amount: riyals(23) }];

/** The books held 100 in cash when the drawer was closed at 12:00. */
async function closeAtNoon(counted) {
  const shop = await openShop();
  await shop.collect({ customer: await shop.addCustomer(), amount: riyals(100) });
  shop.server.setTime(at('12:00'));
  const { id } = await closeDrawer(shop, riyals(counted));
  return { shop, reload: () => shop.get(`/drawer-closings/${id}`) };
}

test('a cash sale that syncs after the closing explains its surplus', async () => {
  const { shop, reload } = await closeAtNoon(123);

  await shop.sell({ customer: null, payments: inCash, soldAt: at('11:00') });

  expect(await reload()).toMatchObject({ difference: 0, syncedLate: riyals(23) });
  expect((await drawerOf(shop)).expected).toBe(riyals(123));
});

test("a customer's late sale, which also makes a receipt, counts once", async () => {
  const { shop, reload } = await closeAtNoon(123);

  await shop.sell({ payments: inCash, soldAt: at('11:00') });

  expect(await reload()).toMatchObject({ difference: 0 });
});

test('an expense that syncs after the closing explains its shortage', async () => {
  const { shop, reload } = await closeAtNoon(60);

  await spend(shop, { amount: riyals(40), at: at('11:00') });

  expect(await reload()).toMatchObject({ difference: 0 });
  expect(shop.accountBalance('expenses')).toBe(riyals(40));
});

test('a late card sale leaves the closing alone', async () => {
  const { shop, reload } = await closeAtNoon(100);
  const payments = [{ method: 'card', amount: riyals(23) }];

  await shop.sell({ customer: null, payments, soldAt: at('11:00') });

  expect(await reload()).toMatchObject({ expected: riyals(100) });
});

test('a sale made after the closing belongs to the next one', async () => {
  const { shop, reload } = await closeAtNoon(100);
  shop.server.setTime(at('14:00'));

  await shop.sell({ customer: null, payments: inCash, soldAt: at('13:00') });

  expect(await reload()).toMatchObject({ expected: riyals(100) });
  expect((await drawerOf(shop)).expected).toBe(riyals(123));
});
