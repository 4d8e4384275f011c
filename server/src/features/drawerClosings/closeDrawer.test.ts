import { riyals } from '@mizan/tests/amounts';
import { closeDrawer, drawerOf, holdASale, tradeForADay } from '@mizan/tests/counting';
import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

async function shopAfterADay() {
  const shop = await openShop();
  await tradeForADay(shop);
  return shop;
}

test('536 is expected, and counting 530 closes 6 short', async () => {
  const shop = await shopAfterADay();

  const closing = await closeDrawer(shop, riyals(530));

  expect(closing).toMatchObject({ expected: riyals(536), difference: riyals(-6) });
});

test('a shortage is an expense, and the drawer goes on from what was counted', async () => {
  const shop = await shopAfterADay();

  await closeDrawer(shop, riyals(530));

  expect(shop.accountBalance('expenses')).toBe(riyals(46));
  expect((await drawerOf(shop)).expected).toBe(riyals(530));
});

test('a surplus lowers expenses', async () => {
  const shop = await shopAfterADay();

  await closeDrawer(shop, riyals(540));

  expect(shop.accountBalance('expenses')).toBe(riyals(36));
});

test("a closing keeps the day's summary", async () => {
  const { day } = await closeDrawer(await shopAfterADay(), riyals(530));

  expect(day).toEqual({
    includesYesterday: false,
    openingCash: riyals(500),
    cashFlows: [
      { source: 'invoice', amount: riyals(99) },
      { source: 'creditNote', amount: riyals(-23) },
      { source: 'expense', amount: riyals(-40) },
    ],
    sales: riyals(240),
    returns: riyals(20),
    vat: riyals(36),
    byCard: riyals(200),
    byTransfer: 0,
    expenses: riyals(40),
  });
});

test('a closing just after midnight still sums up the day that ended', async () => {
  const shop = await shopAfterADay();
  shop.server.setTime('2027-03-11T00:30:00+03:00');

  const { day } = await closeDrawer(shop, riyals(536));

  expect(day).toMatchObject({ includesYesterday: true, sales: riyals(240) });
});

test("the owner is sent the day's summary when a cashier closes", async () => {
  const shop = await shopAfterADay();

  const closing = await closeDrawer(await shop.hire('staff'), riyals(530));

  expect((await shop.notifications())[0]).toMatchObject({
    refId: closing.id,
    title: expect.stringContaining('عجز 6.00'),
    body: expect.stringContaining('مبيعات اليوم 240.00'),
  });
});

test("another branch's cash is not expected", async () => {
  const shop = await shopAfterADay();
  const cashier = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });

  expect((await drawerOf(cashier)).expected).toBe(0);
});

test("nobody reads or closes another branch's drawer", async () => {
  const shop = await openShop();
  const branchId = (await shop.addBranch()).id;
  const cashier = await shop.hire('staff');

  await expect(cashier.get(`/branches/${branchId}/drawer`)).rejects.toMatchObject({ status: 403 });
  await expect(closeDrawer(cashier, 0, { branchId })).rejects.toMatchObject({ status: 403 });
});

test('a closing waits for sales held for the owner', async () => {
  const shop = await openShop();
  await holdASale(shop);

  await expect(closeDrawer(shop, 0)).rejects.toMatchObject({ code: 'salesStillHeld' });
});

test('a closing is refused when cash moved while it was being counted', async () => {
  const shop = await shopAfterADay();
  await spend(shop);

  await expect(closeDrawer(shop, riyals(536), { expected: riyals(536) })).rejects.toMatchObject({
    code: 'drawerChanged',
  });
});

test("staff do not see a colleague's closing of an earlier day", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  const { id } = await closeDrawer(shop, 0);

  shop.server.setTime('2027-03-11T09:00:00Z');

  expect((await cashier.get('/drawer-closings')).items).toEqual([]);
  await expect(cashier.get(`/drawer-closings/${id}`)).rejects.toMatchObject({ status: 403 });
});
