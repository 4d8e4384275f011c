import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { buy, reload, voidDocument } from '@mizan/tests/trade';

async function billNumbered(supplierNumber, fields = {}) {
  const shop = await openShop();
  const supplier = await shop.addSupplier();
  return { shop, supplier, bill: await buy(shop, { supplier, supplierNumber, ...fields }) };
}

test('a draft has no number, and moves neither stock nor a balance', async () => {
  const { shop, supplier, bill } = await billNumbered('A-17', { status: 'draft' });

  expect(bill).toMatchObject({ number: null, status: 'draft' });
  expect(shop.accountBalance('inventory')).toBe(0);
  expect(await shop.balanceOf(supplier)).toBe(0);
});

test("receiving under a draft's id replaces the draft", async () => {
  const { shop, supplier, bill } = await billNumbered('A-17', { status: 'draft' });

  await buy(shop, { id: bill.id, supplier, supplierNumber: 'A-17', qty: units(2) });

  expect((await shop.get('/bills')).items).toMatchObject([{ id: bill.id, number: 1, total: 2300 }]);
});

test('a draft can be deleted', async () => {
  const { shop, bill } = await billNumbered('A-17', { status: 'draft' });

  await shop.delete(`/bills/${bill.id}`);

  await expect(reload(shop, bill)).rejects.toMatchObject({ status: 404 });
});

test('a received bill cannot be deleted', async () => {
  const { shop, bill } = await billNumbered('A-17');

  await expect(shop.delete(`/bills/${bill.id}`)).rejects.toMatchObject({ code: 'notADraft' });
});

test("a bill keeps the supplier's own number and date beside its own", async () => {
  const { bill } = await billNumbered('A-17', { supplierDate: '2027-03-08' });

  expect(bill).toMatchObject({
    supplierNumber: 'A-17',
    supplierDate: '2027-03-08',
    number: 1,
    date: '2027-03-10',
  });
});

test("a supplier's number warns when it repeats, in any case or digits", async () => {
  const { shop, supplier } = await billNumbered('A-17');

  await expect(buy(shop, { supplier, supplierNumber: 'a-١٧' })).rejects.toMatchObject({
    status: 409,
    code: 'supplierNumberRepeated',
  });
});

test('a repeated number is received once the warning is accepted', async () => {
  const { shop, supplier } = await billNumbered('A-17');

  const second = await buy(shop, { supplier, supplierNumber: 'A-17', allowRepeatedNumber: true });

  expect(second.number).toBe(2);
});

test('another supplier may use the same number', async () => {
  const { shop } = await billNumbered('A-17');

  expect((await buy(shop, { supplierNumber: 'A-17' })).number).toBe(2);
});

test('a bill that was voided can be entered again under its number', async () => {
  const { shop, supplier, bill } = await billNumbered('A-17');
  await voidDocument(shop, bill);

  expect((await buy(shop, { supplier, supplierNumber: 'A-17' })).number).toBe(2);
});

test("a search finds a bill by the supplier's number", async () => {
  const { shop, supplier, bill } = await billNumbered('A-17');
  await buy(shop, { supplier, supplierNumber: 'A-18' });

  expect((await shop.get('/bills', { search: 'a-17' })).items).toMatchObject([{ id: bill.id }]);
});

test('a number finds both the bill that has it and the one whose supplier gave it', async () => {
  const { shop } = await billNumbered('2');
  await buy(shop);
  await buy(shop);

  const { items } = await shop.get('/bills', { search: '٢' });

  expect(items.map((bill) => bill.number)).toEqual([2, 1]);
});

test('staff receive bills in their branch', async () => {
  const shop = await openShop();
  const storekeeper = await shop.hire('staff');

  const bill = await buy(storekeeper, { product: await shop.addProduct() });

  expect(bill.status).toBe('received');
});

test("staff neither list nor open another branch's bills", async () => {
  const { shop, bill } = await billNumbered('A-17');
  const elsewhere = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });

  expect((await elsewhere.get('/bills')).items).toEqual([]);
  await expect(reload(elsewhere, bill)).rejects.toMatchObject({ status: 403 });
});

test("another company's bill is not found", async () => {
  const { shop, bill } = await billNumbered('A-17');
  const rival = await openShop({ server: shop.server });

  await expect(reload(rival, bill)).rejects.toMatchObject({ status: 404 });
});

test("a bill is dated by `soldAt`, in the company's time zone", async () => {
  const bill = await buy(await openShop(), { soldAt: '2027-02-28T21:30:00Z' });

  expect(bill.date).toBe('2027-03-01');
});

test('a bill takes `overrideStock`, as an invoice does', async () => {
  const bill = await buy(await openShop(), { overrideStock: true });

  expect(bill.status).toBe('received');
});
