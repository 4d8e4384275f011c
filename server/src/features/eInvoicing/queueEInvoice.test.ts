import { inspectXml, parse, textAt } from '../../../../dev/zatca/inspectXml';
import { riyals, units } from '../../../../tests/support/amounts';
import {
  address,
  openJoinedShop,
  openRegisteredShop,
  taxDetails,
} from '../../../../tests/support/eInvoicing';

async function lastSent(shop, ...path) {
  return textAt(parse((await shop.sent()).at(-1).xml), ...path);
}

test('invoices and credit notes of both subtypes share one chain', async () => {
  const shop = await openJoinedShop();

  await shop.sell();
  await shop.takeBack(await shop.sell({ customer: await shop.addTaxpayer() }));

  const sent = await shop.sent();
  expect(sent).toMatchObject([
    { type: '388/02', counter: 1, faults: [] },
    { type: '388/01', counter: 2, faults: [], previousHash: sent[0].hash },
    { type: '381/01', counter: 3, faults: [], previousHash: sent[1].hash },
  ]);
});

test('a void is a credit note that names its invoice and its reason', async () => {
  const shop = await openJoinedShop();
  const invoice = await shop.sell();

  await shop.post(`/invoices/${invoice.id}/void`, { reason: 'أُدخلت خطأ' });

  expect(await lastSent(shop, 'cac:BillingReference')).toBe('1');
  expect(await lastSent(shop, 'cbc:InstructionNote')).toBe('أُدخلت خطأ');
});

test('an offline sale is stamped with the Saudi time at which it was made', async () => {
  const shop = await openJoinedShop();

  await shop.sell({ soldAt: '2027-03-09T22:30:00Z' });

  expect(await lastSent(shop, 'cbc:IssueDate')).toBe('2027-03-10');
  expect(await lastSent(shop, 'cbc:IssueTime')).toBe('01:30:00');
});

test('a price that includes VAT is written net, to six decimals', async () => {
  const shop = await openJoinedShop();

  await shop.sell({ qty: units(3), unitPrice: riyals(10), pricesIncludeVat: true });

  expect(await lastSent(shop, 'cbc:PriceAmount')).toBe('8.696667');
  expect(await lastSent(shop, 'cbc:RoundingAmount')).toBe('30.00');
});

test.each([
  ['شاي & <نعناع> "فاخر" ]]>', 'شاي & <نعناع> "فاخر" ]]>'],
  ['شاي\r\u0007أخضر\u2028🍵', 'شاي  أخضر 🍵'],
  ['بن', 'بن (A-1)'],
  ['2027', '2027 (A-1)'],
])('the name %j is accepted as %j', async (name, written) => {
  const shop = await openJoinedShop();

  const invoice = await shop.sell({
    product: await shop.addProduct({ name, sku: 'A-1', isService: true }),
  });

  expect((await shop.eInvoiceOf(invoice)).state).toBe('accepted');
  expect(await lastSent(shop, 'cac:Item', 'cbc:Name')).toBe(written);
});

test.each([
  ['an amount', '>20.00<', '>21.00<', ['hash', 'signature', 'qr']],
  ['the signing time', '<xades:SigningTime>2027', '<xades:SigningTime>2026', ['signedProperties']],
])('changing %s breaks the stamp', async (_part, before, after, faults) => {
  const shop = await openJoinedShop();
  await shop.sell();

  const [{ xml }] = await shop.sent();

  expect(inspectXml(xml.replace(before, after)).faults).toEqual(faults);
});

test('the stand-in rejects a broken chain', async () => {
  const shop = await openJoinedShop({ checksBooks: false });
  await shop.sell();
  shop.server.db.$client.exec(`update e_invoice_units set last_hash = 'AAAA'`);

  expect(await shop.eInvoiceOf(await shop.sell())).toMatchObject({
    state: 'rejected',
    messages: [{ code: 'chain' }],
  });
});

test('a sale that the rules would refuse takes no number', async () => {
  const shop = await openJoinedShop();
  const customer = await shop.addTaxpayer({ taxNo: taxDetails.vatNumber });

  await expect(shop.sell({ customer })).rejects.toMatchObject({ code: 'buyerIsSeller' });
  expect((await shop.sell()).number).toBe(1);
});

test('a return from before joining takes the address and reason that its invoice lacked', async () => {
  const shop = await openRegisteredShop();
  const customer = await shop.addTaxpayer({ address: null });
  const product = await shop.addProduct({ taxCategory: 'zeroRated', stock: units(1) });
  const invoice = await shop.sell({ customer, product });
  await shop.patch(`/parties/${customer.id}`, { address });
  await shop.patch(`/products/${product.id}`, { exemptionReason: 'VATEX-SA-35' });
  await shop.join();

  await shop.takeBack(invoice);

  expect(await lastSent(shop, 'cac:AccountingCustomerParty', 'cbc:PostalZone')).toBe('12211');
  expect(await lastSent(shop, 'cbc:TaxExemptionReasonCode')).toBe('VATEX-SA-35');
});

test('a return from before registering for VAT is not sent', async () => {
  const shop = await openRegisteredShop();
  await shop.patch('/company', { vatRegistered: false });
  const invoice = await shop.sell();
  await shop.patch('/company', { vatRegistered: true, ...taxDetails });
  await shop.join();

  await shop.takeBack(invoice);

  expect(await shop.sent()).toEqual([]);
});
