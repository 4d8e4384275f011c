import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { reload, returnFrom, voidDocument } from '@mizan/tests/trade';

async function paidInvoiceOf69() {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const invoice = await shop.sell({ customer, qty: units(3) });
  const receipt = await shop.collect({ invoice, amount: riyals(69) });
  const reverseReceipt = () => shop.post(`/vouchers/${receipt.id}/reversal`, { reason: 'خطأ' });
  return { shop, customer, invoice, reverseReceipt };
}

test('a reversed voucher no longer blocks a void', async () => {
  const { shop, invoice, reverseReceipt } = await paidInvoiceOf69();

  await reverseReceipt();

  expect((await voidDocument(shop, invoice)).status).toBe('void');
});

test('credit from an earlier return is set against the invoice when it is voided', async () => {
  const { shop, invoice, reverseReceipt } = await paidInvoiceOf69();
  await returnFrom(shop, invoice);
  await reverseReceipt();

  expect((await voidDocument(shop, invoice)).paid).toBe(riyals(69));
});

test('the refund of an earlier return blocks a void', async () => {
  const { shop, invoice, reverseReceipt } = await paidInvoiceOf69();
  await returnFrom(shop, invoice, { refundMethod: 'cash' });
  await reverseReceipt();

  await expect(voidDocument(shop, invoice)).rejects.toMatchObject({ code: 'hasVouchers' });
});

test('a void stays void when what is left on it is settled later', async () => {
  const { shop, customer, invoice, reverseReceipt } = await paidInvoiceOf69();
  const note = await returnFrom(shop, invoice);
  const allocations = [{ documentId: (await shop.sell({ customer })).id, amount: riyals(23) }];
  await shop.post('/allocations', { creditId: note.id, allocations });
  await reverseReceipt();
  await voidDocument(shop, invoice);

  await shop.collect({ invoice, amount: riyals(23) });

  expect(await reload(shop, invoice)).toMatchObject({ status: 'void', paid: riyals(69) });
});
