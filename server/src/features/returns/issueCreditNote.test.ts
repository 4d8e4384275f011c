import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { buy, reload, returnFrom } from '@mizan/tests/trade';

async function threeSold(fields = {}) {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(10) });
  return { shop, product, invoice: await shop.sell({ product, qty: units(3), ...fields }) };
}

test('a credit note is numbered in its own series, and names its invoice and reason', async () => {
  const { shop, invoice } = await threeSold();

  expect(await returnFrom(shop, invoice)).toMatchObject({
    kind: 'creditNote',
    number: 1,
    original: { id: invoice.id, number: 1 },
    note: 'عبوة تالفة',
    total: riyals(23),
  });
});

test('3 × 10.00 less 1.00 comes back as 11.12, 11.11 and 11.12', async () => {
  const { shop, invoice } = await threeSold({ unitPrice: riyals(10), discount: riyals(1) });

  for (let count = 0; count < 3; count++) await returnFrom(shop, invoice);

  const { returns } = await reload(shop, invoice);
  expect(returns.map((note) => note.total)).toEqual([1112, 1111, 1112]);
});

test('a fourth return from three sold is refused, naming the line', async () => {
  const { shop, invoice } = await threeSold();
  for (let count = 0; count < 3; count++) await returnFrom(shop, invoice);

  await expect(returnFrom(shop, invoice)).rejects.toMatchObject({
    status: 422,
    fields: { 'lines[0].qty': 'exceedsUnreturned' },
  });
});

test('a line that is asked for twice is refused', async () => {
  const { shop, invoice } = await threeSold();
  const two = { position: 0, qty: units(2) };

  await expect(returnFrom(shop, invoice, { lines: [two, two] })).rejects.toMatchObject({
    fields: { 'lines[1].position': 'invalid' },
  });
});

test.each([
  [{ lines: [{ position: 1, qty: 1000 }] }, { 'lines[0].position': 'invalid' }],
  [{ lines: [] }, { lines: 'noLines' }],
  [{ reason: ' ' }, { reason: 'required' }],
])('a return with %j is malformed', async (input, fields) => {
  const { shop, invoice } = await threeSold();

  await expect(returnFrom(shop, invoice, input)).rejects.toMatchObject({ status: 400, fields });
});

test('only the chosen line comes back, with its own VAT', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ stock: units(1) });
  const medicine = await shop.addProduct({ stock: units(1), taxCategory: 'zeroRated' });
  const lines = [tea, medicine].map(({ id }) => ({
    productId: id,
    qty: units(1),
    unitPrice: riyals(20),
  }));
  const invoice = await shop.sell({ product: tea, lines });

  const note = await returnFrom(shop, invoice, { lines: [{ position: 1, qty: units(1) }] });

  expect(note).toMatchObject({ lines: [{ productId: medicine.id }], vat: 0, total: riyals(20) });
  expect((await reload(shop, invoice)).lines).toMatchObject([
    { returnedQty: 0 },
    { returnedQty: units(1) },
  ]);
});

test('a shelf price of 10.00 comes back as 10.00', async () => {
  const { shop, invoice } = await threeSold({ unitPrice: riyals(10), pricesIncludeVat: true });

  expect(await returnFrom(shop, invoice)).toMatchObject({ subtotal: 870, vat: 130, total: 1000 });
});

test('a return keeps the name and price of the sale', async () => {
  const { shop, product, invoice } = await threeSold();
  await shop.patch(`/products/${product.id}`, { name: 'شاي فاخر', price: riyals(99) });

  expect((await returnFrom(shop, invoice)).lines).toMatchObject([
    { name: 'شاي', unitPrice: riyals(20) },
  ]);
});

test('buy 10 at 10, sell 4, buy 6 at 16: one comes back at 10, and 13 are worth 166', async () => {
  const shop = await openShop();
  const product = await shop.addProduct();
  await buy(shop, { product, qty: units(10) });
  const invoice = await shop.sell({ product, qty: units(4) });
  await buy(shop, { product, qty: units(6), unitPrice: riyals(16) });

  await returnFrom(shop, invoice);

  expect(shop.accountBalance('costOfGoods')).toBe(riyals(30));
  expect(await shop.stockOf(product)).toBe(units(13));
  expect(shop.accountBalance('inventory')).toBe(riyals(166));
});

test('a returned service adds no stock', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ isService: true });

  await returnFrom(shop, await shop.sell({ product }));

  expect(await shop.stockOf(product)).toBe(0);
});

test('a March sale of 200 at cost 120, returned in April, makes 80 and then −80', async () => {
  const shop = await openShop();
  const invoice = await shop.sell({ qty: units(10) });
  shop.server.setTime('2027-04-02T09:00:00Z');

  await returnFrom(shop, invoice, { qty: units(10) });

  const profitByMonth = shop.server.db.$client.prepare(
    `select substr(date, 1, 7) as month, -sum(amount) as profit
     from journal_lines join journal_entries on journal_entries.seq = entry_seq
     where account in ('sales', 'costOfGoods') group by month`,
  );
  expect(profitByMonth.all()).toEqual([
    { month: '2027-03', profit: riyals(80) },
    { month: '2027-04', profit: riyals(-80) },
  ]);
});

test('nothing is returned from a draft', async () => {
  const { shop, invoice } = await threeSold({ status: 'draft' });

  await expect(returnFrom(shop, invoice)).rejects.toMatchObject({ code: 'stillADraft' });
});

test('staff take no returns', async () => {
  const { shop, invoice } = await threeSold();

  await expect(returnFrom(await shop.hire('staff'), invoice)).rejects.toMatchObject({
    code: 'notAllowed',
  });
});

test("a manager takes no returns from another branch's invoice", async () => {
  const { shop, invoice } = await threeSold();
  const manager = await shop.hire('manager', { branchIds: [(await shop.addBranch()).id] });

  await expect(returnFrom(manager, invoice)).rejects.toMatchObject({ code: 'notYourBranch' });
});

test('a credit note shows staff no cost', async () => {
  const { shop, invoice } = await threeSold();
  const { id } = await returnFrom(shop, invoice);
  const cashier = await shop.hire('staff');

  expect(JSON.stringify(await cashier.get(`/credit-notes/${id}`))).not.toContain('cost');
});

test('credit notes are listed apart from invoices', async () => {
  const { shop, invoice } = await threeSold();
  const note = await returnFrom(shop, invoice);

  expect((await shop.get('/credit-notes')).items).toMatchObject([{ id: note.id }]);
  expect((await shop.get('/invoices')).items).toMatchObject([{ id: invoice.id }]);
});
