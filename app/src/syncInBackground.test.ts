import { riyals } from '@mizan/tests/amounts';
import { createNetwork } from '@mizan/tests/network';
import { openShop } from '@mizan/tests/shop';
import { createSqlDriver } from '../../dev/createSqlDriver';
import { createStandInDevice } from '../../dev/device/createStandInDevice';
import { openPhone } from './data/phone';
import { signOut, startSession } from './data/session';
import { workspaceAtom } from './data/workspace';
import { syncInBackground } from './syncInBackground';

/** A phone that signed in and synced, and whose app was then closed. */
async function closedApp(member) {
  const network = createNetwork();
  const driver = createSqlDriver();
  const device = createStandInDevice({
    serverUrl: member.server.url,
    fetch: network.fetch,
    openDatabase: async () => driver,
  });
  const phone = await openPhone(device);
  const { profile } = await member.get('/changes');
  await startSession(phone, { token: member.token, profile });
  await phone.store.get(workspaceAtom).sync();
  phone.store.get(workspaceAtom).close();
  return { ...phone, network };
}

const collect = async (shop) =>
  shop.collect({ customer: await shop.addCustomer(), amount: riyals(50) });

test('a closed app shows a new notification', async () => {
  const shop = await openShop();
  const { device } = await closedApp(shop);
  const voucher = await collect(shop);

  await syncInBackground(device);

  expect(device.notifications.sent).toMatchObject([
    { title: 'سند قبض بمبلغ 50.00 ر.س', refType: 'voucher', refId: voucher.id },
  ]);
});

test('a notification is shown once, however many syncs run', async () => {
  const shop = await openShop();
  const { device } = await closedApp(shop);
  await collect(shop);

  await Promise.all([syncInBackground(device), syncInBackground(device)]);
  await syncInBackground(device);

  expect(device.notifications.sent).toHaveLength(1);
});

test('signing in shows none of the notifications from before', async () => {
  const shop = await openShop();
  await collect(shop);
  const { device } = await closedApp(shop);

  await syncInBackground(device);

  expect(device.notifications.sent).toEqual([]);
});

test('a notification that came with no signal is shown when it is back', async () => {
  const shop = await openShop();
  const { device, network } = await closedApp(shop);
  network.disconnect();
  await collect(shop);
  expect(await syncInBackground(device)).toBe(false);

  network.reconnect();
  await syncInBackground(device);

  expect(device.notifications.sent).toHaveLength(1);
});

test('signing out clears the reminders', async () => {
  const phone = await closedApp(await openShop());
  await phone.device.notifications.replaceReminders([{ id: 'meeting' }]);

  await signOut(phone);

  expect(phone.device.notifications.reminders).toEqual([]);
});
