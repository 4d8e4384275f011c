import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

async function shopOwed69() {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  return { shop, customer, invoice: await shop.sell({ customer, qty: units(3) }) };
}

test('a receipt for the whole total pays the invoice', async () => {
  const { shop, invoice } = await shopOwed69();

  await shop.collect({ invoice, amount: riyals(69) });

  expect(await shop.get(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'paid',
    paid: riyals(69),
  });
});

test("a receipt lowers the customer's balance", async () => {
  const { shop, customer, invoice } = await shopOwed69();

  await shop.collect({ invoice, amount: riyals(39) });

  expect(await shop.balanceOf(customer)).toBe(riyals(30));
});

test('a receipt cannot exceed what is outstanding', async () => {
  const { shop, invoice } = await shopOwed69();
  await shop.collect({ invoice, amount: riyals(39) });

  await expect(shop.collect({ invoice, amount: riyals(40) })).rejects.toMatchObject({
    code: 'exceedsOutstanding',
  });
});

test("what is not allocated is the customer's credit", async () => {
  const { shop, customer, invoice } = await shopOwed69();

  await shop.collect({
    customer,
    amount: riyals(100),
    allocations: [{ documentId: invoice.id, amount: riyals(69) }],
  });

  expect(await shop.balanceOf(customer)).toBe(riyals(-31));
});

test('allocations cannot add up to more than the voucher', async () => {
  const { shop, customer, invoice } = await shopOwed69();
  const allocations = [{ documentId: invoice.id, amount: riyals(50) }];

  await expect(shop.collect({ customer, amount: riyals(40), allocations })).rejects.toMatchObject({
    code: 'allocationsExceedAmount',
  });
});

test("a receipt cannot pay another customer's invoice", async () => {
  const { shop, invoice } = await shopOwed69();
  const customer = await shop.addCustomer();

  await expect(shop.collect({ invoice, customer, amount: riyals(10) })).rejects.toMatchObject({
    code: 'cannotSettle',
  });
});

test('the owner is notified of a voucher', async () => {
  const { shop, invoice } = await shopOwed69();
  const cashier = await shop.hire('staff');

  const voucher = await cashier.collect({ invoice, amount: riyals(69) });

  expect(await shop.notifications()).toMatchObject([{ refType: 'voucher', refId: voucher.id }]);
});

test('a manager is not notified of a voucher', async () => {
  const { shop, invoice } = await shopOwed69();
  const manager = await shop.hire('manager');

  await shop.collect({ invoice, amount: riyals(69) });

  expect(await manager.notifications()).toEqual([]);
});
