import { address, openJoinedShop } from '../../../../tests/support/eInvoicing';

const buyer = { name: 'مقهى الأصيل للتجارة', taxNo: '311111111100003', address };

async function rejectedSale() {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(400);
  const invoice = await shop.sell({ customer: await shop.addTaxpayer() });
  await shop.settle();
  return {
    shop,
    invoice,
    correct: (input) => shop.post(`/e-invoices/${invoice.id}/correction`, input),
  };
}

test('the owner is notified of a rejection', async () => {
  const { shop, invoice } = await rejectedSale();

  expect(await shop.notifications()).toMatchObject([
    { type: 'eInvoiceRejected', refType: 'invoice', refId: invoice.id },
  ]);
});

test('a corrected document follows the rejected one in the chain, under a new UUID', async () => {
  const { shop, invoice, correct } = await rejectedSale();

  await correct({ buyer });

  const [first, second] = await shop.sent();
  expect(second).toMatchObject({
    counter: 2,
    previousHash: first.hash,
    xml: expect.stringContaining(buyer.taxNo),
  });
  expect(second.uuid).not.toBe(first.uuid);
  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
});

test('a correction changes the seller and buyer, and no amount', async () => {
  const { shop, invoice, correct } = await rejectedSale();
  const seller = { name: 'مؤسسة النخلة', registrationNumber: '1010999888', address };

  await correct({ seller, buyer });

  expect(await shop.get(`/invoices/${invoice.id}`)).toMatchObject({
    company: seller,
    party: buyer,
    number: 1,
    total: 2300,
  });
});

test('a correction is audited', async () => {
  const { shop, invoice, correct } = await rejectedSale();

  await correct({ buyer });

  expect(
    shop.server.db.$client.prepare('select * from audit_log order by seq desc').get(),
  ).toMatchObject({
    action: 'POST /e-invoices/:id/correction',
    ref_id: invoice.id,
    details: JSON.stringify({ buyer }),
  });
});

test('a correction that would be rejected too names its field', async () => {
  const { correct } = await rejectedSale();

  await expect(
    correct({ buyer: { ...buyer, address: { ...address, postcode: '12' } } }),
  ).rejects.toMatchObject({
    fields: { 'buyer.address.postcode': 'notSaudiPostcode' },
  });
});

test('only a rejected document can be corrected', async () => {
  const { correct } = await rejectedSale();
  await correct({});

  await expect(correct({ buyer })).rejects.toMatchObject({ code: 'notRejected' });
});
