import { openShop } from '@mizan/tests/shop';
import { openStream } from '@mizan/tests/stream';

const invite = (shop, email) =>
  shop.post('/users', {
    email,
    displayName: 'أمين الصندوق',
    role: 'staff',
    branchIds: [shop.branchId],
  });

test('an invited person lands in the company, whatever the case of their email', async () => {
  const shop = await openShop();
  await invite(shop, 'Cashier@Example.com');

  const { profile } = await shop.server.signIn('cashier@example.COM');

  expect(profile.company.id).toBe(shop.company.id);
});

test('a manager cannot invite', async () => {
  const manager = await (await openShop()).hire('manager');

  await expect(invite(manager, 'new@example.com')).rejects.toMatchObject({ status: 403 });
});

test('an email is active in one company at a time', async () => {
  const shop = await openShop();
  const rival = await openShop({ server: shop.server });

  await expect(invite(rival, shop.user.email)).rejects.toMatchObject({ code: 'emailTaken' });
});

test('a change of role holds for a token that was signed before it', async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager');

  await shop.patch(`/users/${manager.user.id}`, { role: 'staff' });

  await expect(manager.addProduct()).rejects.toMatchObject({ status: 403 });
});

test("a deactivated user's next request is refused", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');

  await shop.patch(`/users/${cashier.user.id}`, { active: false });

  await expect(cashier.get('/products')).rejects.toMatchObject({ status: 401 });
});

test("a deactivated user's open stream is closed", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  const stream = await openStream(cashier);

  await shop.patch(`/users/${cashier.user.id}`, { active: false });

  expect(await stream.next('notification')).toBeUndefined();
});

test.each([{ active: false }, { role: 'manager' }])(
  'the owner cannot be changed to %j',
  async (changes) => {
    const shop = await openShop();

    await expect(shop.patch(`/users/${shop.user.id}`, changes)).rejects.toMatchObject({
      code: 'ownerIsFixed',
    });
  },
);

test('an invited person is told by email which company it is', async () => {
  const shop = await openShop();

  await invite(shop, 'Cashier@Example.com');

  expect(shop.server.mails.at(-1)).toMatchObject({
    to: 'cashier@example.com',
    text: expect.stringContaining('متجر النخلة'),
  });
});

test('an invitation stands when its email cannot be sent', async () => {
  const shop = await openShop();
  shop.server.services.mailer.send = () => Promise.reject(new Error('The mail server is down'));

  await expect(invite(shop, 'cashier@example.com')).resolves.toMatchObject({ active: true });
});

test('a reactivated user signs in to the company again', async () => {
  const shop = await openShop();
  const { user } = await shop.hire('staff');
  await shop.patch(`/users/${user.id}`, { active: false });

  await shop.patch(`/users/${user.id}`, { active: true });

  expect((await shop.server.signIn(user.email)).profile.user.id).toBe(user.id);
});

test('someone who has since joined another company cannot be reactivated', async () => {
  const shop = await openShop();
  const { user } = await shop.hire('staff');
  await shop.patch(`/users/${user.id}`, { active: false });
  await invite(await openShop({ server: shop.server }), user.email);

  await expect(shop.patch(`/users/${user.id}`, { active: true })).rejects.toMatchObject({
    code: 'emailTaken',
  });
});
