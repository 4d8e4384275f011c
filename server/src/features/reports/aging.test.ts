import { riyals } from '@mizan/tests/amounts';
import { setOpeningBalance } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { buy } from '@mizan/tests/trade';

test('an opening debt, an overdue invoice, one not yet due and a credit total 1,480', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  await setOpeningBalance(shop, customer, riyals(500), { date: '2026-11-30' });
  await shop.sell({
    customer,
    unitPrice: riyals(1000),
    soldAt: '2027-01-10T09:00:00Z',
    dueDate: '2027-01-24',
  });
  await shop.sell({ customer, unitPrice: riyals(200), dueDate: '2027-03-25' });
  await shop.collect({ customer, amount: riyals(400) });

  const { items } = await shop.get('/reports/aging');

  expect(items).toMatchObject([
    {
      notYetDue: riyals(230),
      upTo30: 0,
      upTo60: riyals(1150),
      upTo90: 0,
      over90: riyals(500),
      credit: riyals(-400),
      balance: riyals(1480),
    },
  ]);
});

test('a payment after the date does not change the aging as of that date', async () => {
  const shop = await openShop();
  const invoice = await shop.sell({ soldAt: '2027-01-10T09:00:00Z' });
  await shop.collect({ invoice, amount: riyals(23) });

  const then = await shop.get('/reports/aging', { asOf: '2027-02-28' });

  expect(then.totals).toMatchObject({ upTo60: riyals(23), credit: 0, balance: riyals(23) });
  expect((await shop.get('/reports/aging')).items).toEqual([]);
});

test('a receipt reversed later still counts on the days before its reversal', async () => {
  const shop = await openShop();
  const receipt = await shop.collect({ invoice: await shop.sell(), amount: riyals(23) });
  shop.server.setTime('2027-03-12T09:00:00Z');

  await shop.post(`/vouchers/${receipt.id}/reversal`, { reason: 'شيك مرتجع' });

  expect((await shop.get('/reports/aging', { asOf: '2027-03-11' })).items).toEqual([]);
  expect((await shop.get('/reports/aging')).totals.balance).toBe(riyals(23));
});

test('payables are aged apart from receivables', async () => {
  const shop = await openShop();
  await shop.sell();
  await buy(shop, { unitPrice: riyals(100) });

  const { items } = await shop.get('/reports/aging', { kind: 'supplier' });

  expect(items).toMatchObject([{ name: 'مؤسسة التموين', upTo30: riyals(115) }]);
});

test('an archived customer stays in aging', async () => {
  const shop = await openShop();
  const { partyId } = await shop.sell();

  await shop.delete(`/parties/${partyId}`);

  expect((await shop.get('/reports/aging')).items).toMatchObject([{ id: partyId }]);
});

test("a party's row opens its documents, each with what remained on that day", async () => {
  const shop = await openShop();
  const invoice = await shop.sell({ soldAt: '2027-03-01T09:00:00Z' });
  await shop.collect({ invoice, amount: riyals(3), at: '2027-03-02T09:00:00Z' });
  await shop.collect({ invoice, amount: riyals(20) });

  const { items } = await shop.get(`/reports/aging/${invoice.partyId}`, { asOf: '2027-03-05' });

  expect(items).toMatchObject([{ id: invoice.id, remaining: riyals(20) }]);
});

test("a party's documents come a page at a time, oldest first, under the whole balance", async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  for (const day of ['03', '01', '02']) {
    await shop.sell({ customer, soldAt: `2027-03-${day}T09:00:00Z` });
  }
  const path = `/reports/aging/${customer.id}`;

  const first = await shop.get(path, { limit: 2 });
  const rest = await shop.get(path, { cursor: first.nextCursor });

  expect(first).toMatchObject({ balance: riyals(69), items: [{ number: 2 }, { number: 3 }] });
  expect(rest).toMatchObject({ items: [{ number: 1 }], nextCursor: null });
});
