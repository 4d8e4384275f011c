import { openShop } from '@mizan/tests/shop';
import { openStream } from '@mizan/tests/stream';
import { connectSite } from '@mizan/tests/website';

describe.each([
  ['order', 'order'],
  ['message', 'messageThread'],
])('a new %s', (send, refType) => {
  test("tells the branch's manager and staff", async () => {
    const shop = await openShop();
    const manager = await shop.hire('manager');
    const cashier = await shop.hire('staff');

    const { id } = await (await connectSite(shop))[send]();

    expect(await manager.notifications()).toMatchObject([{ refType, refId: id }]);
    expect(await cashier.notifications()).toMatchObject([{ refType, refId: id }]);
  });

  test("tells neither the owner, another branch's staff nor another company", async () => {
    const shop = await openShop();
    await shop.hire('staff');
    const elsewhere = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });
    const other = await openShop({ server: shop.server });

    await (await connectSite(shop))[send]();

    expect(await shop.notifications()).toEqual([]);
    expect(await elsewhere.notifications()).toEqual([]);
    expect(await other.notifications()).toEqual([]);
  });

  test('tells the owner when everyone in the branch has left', async () => {
    const shop = await openShop();
    const cashier = await shop.hire('staff');
    await shop.patch(`/users/${cashier.user.id}`, { active: false });

    await (await connectSite(shop))[send]();

    expect(await shop.notifications()).toMatchObject([{ refType }]);
  });

  test('reaches an open phone over its event stream', async () => {
    const shop = await openShop();
    const stream = await openStream(await shop.hire('staff'));

    await (await connectSite(shop))[send]();

    expect(await stream.next('notification')).toMatchObject({ refType });
  });
});

test("the inbox counts only what waits in the reader's branches", async () => {
  const shop = await openShop();
  const elsewhere = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });
  const site = await connectSite(shop);
  await site.order();
  await site.message();
  await site.message();

  expect(await shop.get('/inbox')).toEqual({ newOrders: 1, unhandledThreads: 1 });
  expect(await elsewhere.get('/inbox')).toEqual({ newOrders: 0, unhandledThreads: 0 });
});
