import { allocateOldestFirst } from '@mizan/domain/allocation';
import { riyals, units } from '@mizan/tests/amounts';
import { statementOf } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

async function customerWithCredit(amount) {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const advance = await shop.collect({ customer, amount });
  const allocate = (invoice, share) =>
    shop.post('/allocations', {
      creditId: advance.id,
      allocations: [{ documentId: invoice.id, amount: share }],
    });
  const refund = (share) => shop.collect({ type: 'payment', invoice: advance, amount: share });
  return { shop, customer, allocate, refund };
}

test('1,800 oldest first over 1,150, 575 and 230 pays 1,150, 575 and 75', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  for (const price of [1000, 500, 200]) await shop.sell({ customer, unitPrice: riyals(price) });
  const allocations = allocateOldestFirst(riyals(1800), await statementOf(shop, customer));

  const receipt = await shop.collect({ customer, amount: riyals(1800), allocations });

  expect(receipt.allocations.map(({ amount }) => amount)).toEqual([1150, 575, 75].map(riyals));
});

test('credit can pay an invoice that is issued later', async () => {
  const { shop, customer, allocate } = await customerWithCredit(riyals(100));
  const invoice = await shop.sell({ customer, qty: units(3) });

  const credit = await allocate(invoice, riyals(69));

  expect((await shop.get(`/invoices/${invoice.id}`)).status).toBe('paid');
  expect(credit.remaining).toBe(riyals(-31));
});

test('no more credit is allocated than there is', async () => {
  const { shop, customer, allocate } = await customerWithCredit(riyals(50));
  const invoice = await shop.sell({ customer, qty: units(3) });

  await expect(allocate(invoice, riyals(69))).rejects.toMatchObject({
    code: 'allocationsExceedAmount',
  });
});

test("a refund pays the customer's credit back", async () => {
  const { shop, customer, refund } = await customerWithCredit(riyals(100));

  await refund(riyals(40));

  expect(await shop.balanceOf(customer)).toBe(riyals(-60));
  expect(shop.accountBalance('cash')).toBe(riyals(60));
});

test('a refund cannot exceed the credit that it pays back', async () => {
  const { refund } = await customerWithCredit(riyals(100));

  await expect(refund(riyals(101))).rejects.toMatchObject({ code: 'exceedsOutstanding' });
});

test('the owner is told that a payment is a refund', async () => {
  const { shop, refund } = await customerWithCredit(riyals(100));

  await refund(riyals(40));

  expect((await shop.notifications())[0].body).toContain('مبلغ مردود إلى مقهى الأصيل');
});

test('a refund that names no credit uses up the oldest', async () => {
  const { shop, customer } = await customerWithCredit(riyals(100));
  await shop.collect({ customer, amount: riyals(50) });

  const refund = await shop.collect({ type: 'payment', customer, amount: riyals(120) });

  expect(refund.allocations).toMatchObject([
    { number: 1, amount: riyals(100) },
    { number: 2, amount: riyals(20) },
  ]);
});

test('a customer is paid no more than all their credit', async () => {
  const { shop, customer } = await customerWithCredit(riyals(100));

  await expect(
    shop.collect({ type: 'payment', customer, amount: riyals(100.01) }),
  ).rejects.toMatchObject({ status: 422, code: 'exceedsCredit' });
});

test('nothing is received from a supplier who owes nothing back', async () => {
  const shop = await openShop();
  const supplier = await shop.addSupplier();

  await expect(shop.collect({ customer: supplier, amount: riyals(1) })).rejects.toMatchObject({
    code: 'exceedsCredit',
  });
});
