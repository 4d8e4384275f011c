import { at, holdASale } from '@mizan/tests/counting';
import { openShop } from '@mizan/tests/shop';

const readinessOf = (member, branchId = member.branchId) =>
  member.get(`/branches/${branchId}/readiness`);

test("the branch's other phones are listed with their last sync", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff', { displayName: 'أمين الصندوق' });
  const elsewhere = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });
  for (const member of [shop, cashier, elsewhere]) await member.get('/changes');

  expect((await readinessOf(shop)).otherPhones).toMatchObject([
    { userName: 'أمين الصندوق', lastSyncAt: at('09:00') },
  ]);
});

test('a held sale counts in its own branch only', async () => {
  const shop = await openShop();
  const other = await shop.addBranch();

  await holdASale(shop);

  expect((await readinessOf(shop)).heldSales).toBe(1);
  expect((await readinessOf(shop, other.id)).heldSales).toBe(0);
});

test("staff cannot ask about another branch's phones", async () => {
  const shop = await openShop();
  const other = await shop.addBranch();

  await expect(readinessOf(await shop.hire('staff'), other.id)).rejects.toMatchObject({
    status: 403,
  });
});
