import { riyals } from '@mizan/tests/amounts';
import { addMeeting } from '@mizan/tests/meeting';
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

test('a closed app schedules the reminder of a new event', async () => {
  const shop = await openShop();
  const { device } = await closedApp(shop);
  const meeting = await addMeeting(shop);

  await syncInBackground(device);

  expect(device.notifications.reminders).toMatchObject([
    { title: 'تذكير: اجتماع الفريق', refId: meeting.id },
  ]);
});

test('a closed app moves a reminder with its event', async () => {
  const shop = await openShop();
  const meeting = await addMeeting(shop);
  const { device } = await closedApp(shop);
  await shop.patch(`/events/${meeting.id}`, {
    start: '2040-03-01T09:00:00Z',
    end: '2040-03-01T10:00:00Z',
  });

  await syncInBackground(device);

  expect(device.notifications.reminders).toMatchObject([{ at: '2040-03-01T08:30:00.000Z' }]);
});

test('a closed app drops the reminder of a deleted event', async () => {
  const shop = await openShop();
  const meeting = await addMeeting(shop);
  const { device } = await closedApp(shop);
  expect(device.notifications.reminders).toHaveLength(1);
  await shop.delete(`/events/${meeting.id}`);

  await syncInBackground(device);

  expect(device.notifications.reminders).toEqual([]);
});

test('signing out clears the reminders', async () => {
  const phone = await closedApp(await openShop());
  await phone.device.notifications.replaceReminders([{ id: 'meeting' }]);

  await signOut(phone);

  expect(phone.device.notifications.reminders).toEqual([]);
});
