import { openShop } from '@mizan/tests/shop';
import { auditLog } from '../db/schema/activity';

const addCustomer = (member, name) =>
  member.post('/parties', { kind: 'customer', name }, { 'Idempotency-Key': 'one-key' });

test('the same key gives the same answer again', async () => {
  const shop = await openShop();
  const first = await addCustomer(shop, 'مقهى');

  expect(await addCustomer(shop, 'مقهى')).toEqual(first);
});

test('the same key with another body is refused', async () => {
  const shop = await openShop();
  await addCustomer(shop, 'مقهى');

  await expect(addCustomer(shop, 'مطعم')).rejects.toMatchObject({ status: 409 });
});

test('a refusal does not use up its key', async () => {
  const shop = await openShop();
  await expect(addCustomer(shop, '')).rejects.toMatchObject({ status: 400 });

  expect((await addCustomer(shop, 'مقهى')).name).toBe('مقهى');
});

test("staff are not given the answer to someone else's key", async () => {
  const shop = await openShop();
  await addCustomer(shop, 'مقهى');

  await expect(addCustomer(await shop.hire('staff'), 'مقهى')).rejects.toMatchObject({
    code: 'keyReused',
  });
});

test('an id cannot be used twice', async () => {
  const shop = await openShop();
  const { id } = await shop.addCustomer();

  await expect(shop.addCustomer({ id })).rejects.toMatchObject({ code: 'idTaken' });
});

test('a write is audited with who changed what', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct();

  await shop.patch(`/products/${tea.id}`, { price: 2500 });

  expect(shop.server.db.select().from(auditLog).all().at(-1)).toMatchObject({
    userId: shop.user.id,
    action: 'PATCH /products/:id',
    refId: tea.id,
    details: { price: 2500 },
  });
});

test('a request cannot set a balance', async () => {
  const shop = await openShop();

  await expect(shop.addCustomer({ balance: 100 })).rejects.toMatchObject({ status: 400 });
});

test('a change cannot set a balance', async () => {
  const shop = await openShop();
  const { id } = await shop.addCustomer();

  await expect(shop.patch(`/parties/${id}`, { balance: 100 })).rejects.toMatchObject({
    status: 400,
  });
});

test.each(['1 2', 1.5, 1e21, -1, null])('the price %j is refused', async (price) => {
  const shop = await openShop();

  await expect(shop.addProduct({ price })).rejects.toMatchObject({
    status: 400,
    fields: { price: expect.any(String) },
  });
});

test('broken JSON is refused as malformed', async () => {
  const shop = await openShop();

  const { body } = await shop.request('post', '/parties').type('json').send('{"kind":');

  expect(body.error.code).toBe('invalidInput');
});
