import { riyals } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

const handOver = (from, user) => from.post(`/users/${user.id}/hand-over`);

test('the former owner becomes a manager of every branch', async () => {
  const shop = await openShop();
  const branch = await shop.addBranch();
  const heir = await shop.hire('staff');

  await handOver(shop, heir.user);

  expect((await heir.get('/users')).items).toMatchObject([
    { id: shop.user.id, role: 'manager', branchIds: [shop.branchId, branch.id] },
    { id: heir.user.id, role: 'owner' },
  ]);
});

test("the owner's alerts go to the new owner", async () => {
  const shop = await openShop();
  const heir = await shop.hire('manager');
  await handOver(shop, heir.user);

  const voucher = await shop.collect({ customer: await shop.addCustomer(), amount: riyals(50) });

  expect((await heir.notifications())[0].refId).toBe(voucher.id);
  expect(await shop.notifications()).toEqual([]);
});

test('the new owner is told, by the pull that rebuilds their replica', async () => {
  const shop = await openShop();
  const heir = await shop.hire('manager');
  const { cursor } = await heir.get('/changes');

  await handOver(shop, heir.user);

  expect(await heir.get('/changes', { cursor })).toMatchObject({
    reset: true,
    notifications: [{ type: 'ownershipReceived' }],
  });
});

test('a manager cannot take ownership', async () => {
  const manager = await (await openShop()).hire('manager');

  await expect(handOver(manager, manager.user)).rejects.toMatchObject({ status: 403 });
});

test('ownership cannot go to someone who is signed in nowhere', async () => {
  const shop = await openShop();
  const heir = await shop.hire('manager');
  await heir.post('/auth/sign-out');

  await expect(handOver(shop, heir.user)).rejects.toMatchObject({ code: 'heirNotSignedIn' });
});

test('ownership cannot go to someone in another company', async () => {
  const shop = await openShop();
  const rival = await openShop({ server: shop.server });

  await expect(handOver(shop, rival.user)).rejects.toMatchObject({ status: 404 });
});
