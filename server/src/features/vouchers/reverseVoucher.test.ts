import { riyals, units } from '@mizan/tests/amounts';
import { reverseVoucher } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

async function shopPaid69() {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const invoice = await shop.sell({ customer, qty: units(3) });
  return { shop, customer, invoice, receipt: await shop.collect({ invoice, amount: riyals(69) }) };
}

test('reversing a receipt makes its invoice unpaid again', async () => {
  const { shop, customer, invoice, receipt } = await shopPaid69();

  await reverseVoucher(shop, receipt);

  expect(await shop.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'issued', paid: 0 });
  expect(await shop.balanceOf(customer)).toBe(riyals(69));
  expect(shop.accountBalance('cash')).toBe(0);
});

test('a reversal leaves the invoice paid as of the days before it', async () => {
  const { shop, invoice, receipt } = await shopPaid69();
  shop.server.setTime('2027-04-02T09:00:00Z');

  await reverseVoucher(shop, receipt);

  const rows = shop.server.db.$client.prepare(
    'select date, amount from allocations where debt_id = ?',
  );
  expect(rows.all(invoice.id)).toEqual([
    { date: '2027-03-10', amount: riyals(69) },
    { date: '2027-04-02', amount: riyals(-69) },
  ]);
});

test('a reversed receipt leaves no credit to allocate', async () => {
  const { shop, receipt } = await shopPaid69();

  expect(await reverseVoucher(shop, receipt)).toMatchObject({ allocations: [], unallocated: 0 });
});

test('a reversed receipt no longer blocks a void', async () => {
  const { shop, customer, invoice, receipt } = await shopPaid69();
  await reverseVoucher(shop, receipt);

  await shop.post(`/invoices/${invoice.id}/void`, { reason: 'أُلغي الطلب' });

  expect(await shop.balanceOf(customer)).toBe(0);
});

test("a manager reverses their branch's receipt though it paid another branch's invoice", async () => {
  const shop = await openShop();
  const invoice = await shop.sell();
  const { id: branchId } = await shop.addBranch();
  const receipt = await shop.collect({ invoice, amount: riyals(23), branchId });

  await reverseVoucher(await shop.hire('manager', { branchIds: [branchId] }), receipt);

  expect((await shop.get(`/invoices/${invoice.id}`)).paid).toBe(0);
});

test('a voucher is reversed only once', async () => {
  const { shop, receipt } = await shopPaid69();
  await reverseVoucher(shop, receipt);

  await expect(reverseVoucher(shop, receipt)).rejects.toMatchObject({ code: 'alreadyReversed' });
});

test('a reversal needs a reason', async () => {
  const { shop, receipt } = await shopPaid69();

  await expect(reverseVoucher(shop, receipt, ' ')).rejects.toMatchObject({
    fields: { reason: 'required' },
  });
});

test('staff cannot reverse a voucher', async () => {
  const { shop, receipt } = await shopPaid69();

  await expect(reverseVoucher(await shop.hire('staff'), receipt)).rejects.toMatchObject({
    status: 403,
  });
});

test('the owner is told why a voucher was reversed', async () => {
  const { shop, receipt } = await shopPaid69();

  await reverseVoucher(await shop.hire('manager'), receipt, 'تحويل مرتجع');

  expect((await shop.notifications())[0].body).toContain('تحويل مرتجع');
});
