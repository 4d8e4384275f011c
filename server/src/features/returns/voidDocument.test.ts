import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { buy, reload, returnFrom, voidDocument } from '@mizan/tests/trade';

/** Three at 20, which is 69 with VAT. */
async function threeSold(fields = {}) {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(10) });
  const customer = await shop.addCustomer();
  const invoice = await shop.sell({ product, customer, qty: units(3), ...fields });
  return { shop, product, customer, invoice };
}

const paidTwoWays = {
  customer: null,
  payments: [
    { method: 'cash', amount: riyals(19) },
    { method: 'card', amount: riyals(50) },
  ],
};

test('voiding an invoice restores its stock and cancels its debt', async () => {
  const { shop, product, customer, invoice } = await threeSold();

  expect(await voidDocument(shop, invoice)).toMatchObject({ status: 'void', number: 1 });
  expect(await shop.stockOf(product)).toBe(units(10));
  expect(await shop.balanceOf(customer)).toBe(0);
});

test('a void is a credit note, with its reason, for all that is still unreturned', async () => {
  const { shop, invoice } = await threeSold();
  await returnFrom(shop, invoice);

  const { returns } = await voidDocument(shop, invoice);

  expect(await shop.get(`/credit-notes/${returns[1].id}`)).toMatchObject({
    number: 2,
    total: riyals(46),
    note: 'سُجّلت بالخطأ',
  });
});

test("a void invoice's number is not used again", async () => {
  const { shop, invoice } = await threeSold();
  await voidDocument(shop, invoice);

  expect((await shop.sell()).number).toBe(2);
});

test("a cash sale's money goes back the way it came", async () => {
  const { shop, invoice } = await threeSold(paidTwoWays);
  await returnFrom(shop, invoice);

  await voidDocument(shop, invoice);

  expect(shop.accountBalance('cash')).toBe(0);
  expect(shop.accountBalance('card')).toBe(0);
});

test('a method that has already given back all it took gives no more', async () => {
  const { shop, invoice } = await threeSold(paidTwoWays);
  await returnFrom(shop, invoice, { refundMethod: 'cash' });

  await voidDocument(shop, invoice);

  expect(shop.accountBalance('cash')).toBe(riyals(-4));
  expect(shop.accountBalance('card')).toBe(riyals(4));
});

test('an invoice with a voucher attached cannot be voided', async () => {
  const { shop, invoice } = await threeSold();
  await shop.collect({ invoice, amount: riyals(10) });

  await expect(voidDocument(shop, invoice)).rejects.toMatchObject({
    status: 409,
    code: 'hasVouchers',
  });
});

test('a void invoice is neither voided again nor returned from', async () => {
  const { shop, invoice } = await threeSold();
  await voidDocument(shop, invoice);

  await expect(voidDocument(shop, invoice)).rejects.toMatchObject({ code: 'alreadyVoid' });
  await expect(returnFrom(shop, invoice)).rejects.toMatchObject({ code: 'alreadyVoid' });
});

test('an invoice that came back whole has nothing to void', async () => {
  const { shop, invoice } = await threeSold();
  await returnFrom(shop, invoice, { qty: units(3) });

  await expect(voidDocument(shop, invoice)).rejects.toMatchObject({ code: 'allReturned' });
});

test('a draft is not voided', async () => {
  const { shop, invoice } = await threeSold({ status: 'draft' });

  await expect(voidDocument(shop, invoice)).rejects.toMatchObject({ code: 'stillADraft' });
});

test('a void needs a reason', async () => {
  const { shop, invoice } = await threeSold();

  await expect(voidDocument(shop, invoice, { reason: '' })).rejects.toMatchObject({
    fields: { reason: 'required' },
  });
});

test('staff void nothing', async () => {
  const { shop, invoice } = await threeSold();

  await expect(voidDocument(await shop.hire('staff'), invoice)).rejects.toMatchObject({
    code: 'notAllowed',
  });
});

test("the owner hears of a manager's void", async () => {
  const { shop, invoice } = await threeSold();

  await voidDocument(await shop.hire('manager'), invoice);

  expect(await shop.notifications()).toMatchObject([
    { title: 'أُلغيت الفاتورة رقم 1', refType: 'invoice', refId: invoice.id },
  ]);
});

test('the owner is not told of their own void', async () => {
  const { shop, invoice } = await threeSold();

  await voidDocument(shop, invoice);

  expect(await shop.notifications()).toEqual([]);
});

test('voiding a bill takes its stock out and cancels the payable', async () => {
  const shop = await openShop();
  const product = await shop.addProduct();
  const bill = await buy(shop, { product, qty: units(10) });

  await voidDocument(shop, bill);

  expect((await reload(shop, bill)).status).toBe('void');
  expect(await shop.stockOf(product)).toBe(0);
  expect(shop.accountBalance('payables')).toBe(0);
});

test('the stock rule guards the void of a bill', async () => {
  const shop = await openShop();
  const product = await shop.addProduct();
  const bill = await buy(shop, { product, qty: units(10) });
  await shop.sell({ product });

  await expect(voidDocument(shop, bill)).rejects.toMatchObject({ code: 'insufficientStock' });
});

test('a bill with a payment attached cannot be voided', async () => {
  const shop = await openShop();
  const bill = await buy(shop, { payments: [{ method: 'cash', amount: riyals(5) }] });

  await expect(voidDocument(shop, bill)).rejects.toMatchObject({ code: 'hasVouchers' });
});
