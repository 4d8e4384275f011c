import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

const lastEntry = async (shop) => (await shop.get('/audit-log')).items[0];

test('a sale is logged with who made it, its number, customer and total', async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager', { displayName: 'مدير الفرع' });

  const invoice = await manager.sell({ qty: units(3) });

  expect(await lastEntry(shop)).toMatchObject({
    action: 'POST /invoices',
    userName: 'مدير الفرع',
    refId: invoice.id,
    number: 1,
    name: 'مقهى الأصيل',
    amount: 6900,
  });
});

test('a comment is logged against its task', async () => {
  const shop = await openShop();
  const task = await shop.post('/tasks', { title: 'ترتيب الرفوف', assigneeId: shop.user.id });

  await shop.post(`/tasks/${task.id}/comments`, { body: 'بدأت', mentions: [] });

  expect((await lastEntry(shop)).refId).toBe(task.id);
});

test('a stock adjustment is logged against its product', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct();

  await shop.adjustStock(tea, units(5));

  expect(await lastEntry(shop)).toMatchObject({ action: 'POST /stock-adjustments', refId: tea.id });
});

test('a deactivation is told apart from other changes to a user', async () => {
  const shop = await openShop();
  const { user } = await shop.hire('staff');

  await shop.patch(`/users/${user.id}`, { active: false });

  expect((await lastEntry(shop)).outcome).toBe('deactivated');
});

test('reading notifications is not logged', async () => {
  const shop = await openShop();
  await shop.collect({ customer: await shop.addCustomer(), amount: riyals(50) });

  await shop.post('/notifications/read');

  expect((await lastEntry(shop)).action).toBe('POST /vouchers');
});

test("the next page goes on from the last, with no other company's entries", async () => {
  const rival = await openShop();
  const shop = await openShop({ server: rival.server });
  await shop.addCustomer();
  const { nextCursor } = await shop.get('/audit-log', { limit: 1 });

  const { items } = await shop.get('/audit-log', { cursor: nextCursor });

  expect(items).toMatchObject([{ action: 'POST /companies', refId: shop.company.id }]);
});

test('a manager cannot read the log', async () => {
  const manager = await (await openShop()).hire('manager');

  await expect(manager.get('/audit-log')).rejects.toMatchObject({ status: 403 });
});
