import { riyals } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { openStream } from '@mizan/tests/stream';

const collect = async (shop) =>
  shop.collect({ customer: await shop.addCustomer(), amount: riyals(50) });

test('marking one read leaves the other unread', async () => {
  const shop = await openShop();
  await collect(shop);
  await collect(shop);
  const [newest] = await shop.notifications();

  await shop.post(`/notifications/${newest.id}/read`);

  expect(await shop.get('/notifications/unread')).toEqual({ unread: 1 });
});

test("marking all read leaves other people's alone", async () => {
  const shop = await openShop();
  const rival = await openShop({ server: shop.server });
  await Promise.all([collect(shop), collect(shop), collect(rival)]);

  await shop.post('/notifications/read');

  expect(await shop.get('/notifications/unread')).toEqual({ unread: 0 });
  expect(await rival.get('/notifications/unread')).toEqual({ unread: 1 });
});

test("nobody marks another person's notification read", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  await collect(cashier);
  const [{ id }] = await shop.notifications();

  await expect(cashier.post(`/notifications/${id}/read`)).rejects.toMatchObject({ status: 404 });
});

test("a pull brings nobody else's notifications", async () => {
  const cashier = await (await openShop()).hire('staff');
  const { cursor } = await cashier.get('/changes');

  await collect(cashier);

  expect((await cashier.get('/changes', { cursor })).notifications).toEqual([]);
});

test('a pull leaves out what was already read on another phone', async () => {
  const shop = await openShop();
  const { cursor } = await shop.get('/changes');
  await collect(shop);

  await shop.post('/notifications/read');

  expect((await shop.get('/changes', { cursor })).notifications).toEqual([]);
});

test('a resumed stream sends what was missed, in order, and nothing twice', async () => {
  const shop = await openShop();
  const stream = await openStream(shop);
  await collect(shop);
  await stream.next('notification');
  const missed = [await collect(shop), await collect(shop)];

  const resumed = await openStream(shop, { 'Last-Event-ID': stream.lastEventId });

  expect(await resumed.next('notification')).toMatchObject({ refId: missed[0].id });
  expect(await resumed.next('notification')).toMatchObject({ refId: missed[1].id });
});

test('a stream that dropped before its first notification resumes too', async () => {
  const shop = await openShop();
  await collect(shop);
  const stream = await openStream(shop);
  await stream.next('heartbeat');
  const missed = await collect(shop);

  const resumed = await openStream(shop, { 'Last-Event-ID': stream.lastEventId });

  expect(await resumed.next('notification')).toMatchObject({ refId: missed.id });
});

test('a search of the feed finds only what it names, however that is spelled', async () => {
  const shop = await openShop();
  const expense = { branchId: shop.branchId, amount: 5000, method: 'cash' };
  const rent = await shop.post('/expenses', { ...expense, category: 'إيجار' });
  await shop.post('/expenses', { ...expense, category: 'كهرباء' });

  const { items } = await shop.get(`/notifications?search=${encodeURIComponent('ايجار')}`);

  expect(items).toMatchObject([{ refId: rent.id }]);
});
