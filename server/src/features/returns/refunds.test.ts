import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { reload, returnFrom } from '@mizan/tests/trade';

/** Five at 20, which is 115 with VAT. */
async function soldOnAccount(paid = 0) {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const payments = paid > 0 ? [{ method: 'cash', amount: paid }] : [];
  return { shop, customer, invoice: await shop.sell({ customer, qty: units(5), payments }) };
}

async function soldByCard() {
  const shop = await openShop();
  const payments = [{ method: 'card', amount: riyals(115) }];
  return { shop, invoice: await shop.sell({ customer: null, qty: units(5), payments }) };
}

test("a return counts toward the invoice's paid amount", async () => {
  const { shop, invoice } = await soldOnAccount();

  await returnFrom(shop, invoice);

  expect(await reload(shop, invoice)).toMatchObject({ status: 'partPaid', paid: riyals(23) });
});

test('invoice 115, return 23, receipt 92: paid, with a balance of 0', async () => {
  const { shop, customer, invoice } = await soldOnAccount();
  await returnFrom(shop, invoice);

  await shop.collect({ invoice, amount: riyals(92) });

  expect((await reload(shop, invoice)).status).toBe('paid');
  expect(await shop.balanceOf(customer)).toBe(0);
});

test("a return from a paid invoice stays as the customer's credit", async () => {
  const { shop, customer, invoice } = await soldOnAccount(riyals(115));

  await returnFrom(shop, invoice);

  expect(await shop.balanceOf(customer)).toBe(riyals(-23));
});

test('only what exceeds the outstanding amount is refunded, by a payment voucher', async () => {
  const { shop, customer, invoice } = await soldOnAccount(riyals(100));

  const note = await returnFrom(shop, invoice, { refundMethod: 'transfer' });

  expect(note.settlements).toMatchObject([
    { kind: 'invoice', amount: riyals(15) },
    { kind: 'payment', amount: riyals(8) },
  ]);
  expect(shop.accountBalance('bank')).toBe(riyals(-8));
  expect(await shop.balanceOf(customer)).toBe(0);
});

test('a customer who has paid nothing is refunded nothing', async () => {
  const { shop, invoice } = await soldOnAccount();

  await returnFrom(shop, invoice, { refundMethod: 'cash' });

  expect(shop.accountBalance('cash')).toBe(0);
});

test("a cash sale's return goes back the way it was paid", async () => {
  const { shop, invoice } = await soldByCard();

  await returnFrom(shop, invoice);

  expect(shop.accountBalance('card')).toBe(riyals(92));
});

test("a cash sale's return can go back another way", async () => {
  const { shop, invoice } = await soldByCard();

  await returnFrom(shop, invoice, { refundMethod: 'cash' });

  expect(shop.accountBalance('cash')).toBe(riyals(-23));
});

test("the owner hears of a manager's refund of a cash sale", async () => {
  const { shop, invoice } = await soldByCard();

  const note = await returnFrom(await shop.hire('manager'), invoice);

  expect((await shop.notifications())[0]).toMatchObject({
    title: 'مرتجع بيع نقدي بمبلغ 23.00 ر.س',
    refType: 'creditNote',
    refId: note.id,
  });
});

test("the owner hears once of a customer's refund", async () => {
  const { shop, invoice } = await soldOnAccount(riyals(115));
  const manager = await shop.hire('manager');
  const earlier = await shop.notifications();

  await returnFrom(manager, invoice, { refundMethod: 'cash' });

  expect(await shop.notifications()).toMatchObject([{ refType: 'voucher' }, ...earlier]);
});
