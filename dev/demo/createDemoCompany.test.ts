import { startServer } from '@mizan/tests/server';
import { createDemoCompany } from './createDemoCompany';
import { demoEmails } from './team';

async function openDemo(time = '2027-03-10T12:00+03:00') {
  const server = await startServer();
  server.setTime(time);
  createDemoCompany(server.services);
  return server.signIn(demoEmails.owner);
}

test('a demo company made before opening time has sales today', async () => {
  const owner = await openDemo('2027-03-10T05:00+03:00');

  expect((await owner.get('/dashboard')).today.sales).toBeGreaterThan(0);
});

test("the demo company's sales are in its audit log", async () => {
  const owner = await openDemo();

  expect((await owner.get('/audit-log')).items).toContainEqual(
    expect.objectContaining({ action: 'POST /invoices' }),
  );
});

test("the demo company's vouchers are numbered in date order", async () => {
  const owner = await openDemo();

  for (const type of ['receipt', 'payment']) {
    const { items } = await owner.get('/vouchers', { type, limit: 200 });
    const times = items.sort((first, second) => first.number - second.number).map(({ at }) => at);
    expect(times).toEqual([...times].sort());
  }
});
