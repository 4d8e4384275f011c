import { openShop } from '@mizan/tests/shop';
import { openStream } from '@mizan/tests/stream';

const phonesOf = async (asker, { user }) => (await asker.get(`/users/${user.id}/phones`)).items;

test('a phone is listed with its last sync', async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  shop.server.setTime('2027-03-11T07:30:00.000Z');

  await cashier.get('/changes');

  expect(await phonesOf(shop, cashier)).toMatchObject([
    { lastSyncAt: '2027-03-11T07:30:00.000Z', isCurrent: false },
  ]);
});

test('a phone whose token has expired is not listed', async () => {
  const shop = await openShop();
  shop.server.setTime('2028-03-10T09:00:00.000Z');

  const newPhone = await shop.server.signIn(shop.user.email);

  expect(await phonesOf(newPhone, shop)).toMatchObject([{ isCurrent: true }]);
});

test("signing a phone out refuses it, and not the user's other phone", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  const [phone] = await phonesOf(shop, cashier);
  const otherPhone = await shop.server.signIn(cashier.user.email);

  await shop.post(`/phones/${phone.id}/sign-out`);

  await expect(cashier.get('/products')).rejects.toMatchObject({ status: 401 });
  await expect(otherPhone.get('/products')).resolves.toMatchObject({ items: [] });
});

test('signing a phone out tells its open stream, and closes it', async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  const [phone] = await phonesOf(shop, cashier);
  const stream = await openStream(cashier);

  await shop.post(`/phones/${phone.id}/sign-out`);

  expect(await stream.next('signedOut')).toEqual({});
  expect(await stream.next('heartbeat')).toBeUndefined();
});

test("a manager can neither list nor sign out the owner's phones", async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager');
  const [phone] = await phonesOf(shop, shop);

  await expect(phonesOf(manager, shop)).rejects.toMatchObject({ status: 403 });
  await expect(manager.post(`/phones/${phone.id}/sign-out`)).rejects.toMatchObject({ status: 403 });
});

test("another company's phone cannot be signed out", async () => {
  const shop = await openShop();
  const rival = await openShop({ server: shop.server });
  const [phone] = await phonesOf(shop, shop);

  await expect(rival.post(`/phones/${phone.id}/sign-out`)).rejects.toMatchObject({ status: 404 });
});
