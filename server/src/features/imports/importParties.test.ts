import { riyals } from '@mizan/tests/amounts';
import { csv, importFile, partiesOf } from '@mizan/tests/imports';
import { openShop } from '@mizan/tests/shop';

const HEADER = 'الاسم,الجوال,الرصيد الافتتاحي';
const CAFE = 'مقهى الأصيل,0500000123,500';

const importCustomers = (shop, ...rows) => importFile(shop, 'customers', csv(HEADER, ...rows));

test("a customer comes in with an opening balance, and the phone's zero", async () => {
  const shop = await openShop();

  await importCustomers(shop, CAFE);

  expect(await partiesOf(shop)).toMatchObject([
    { kind: 'customer', name: 'مقهى الأصيل', phone: '0500000123', balance: riyals(500) },
  ]);
});

test("a supplier's opening balance is owed by the company", async () => {
  const shop = await openShop();

  await importFile(shop, 'suppliers', csv('Vendor,Balance', 'مؤسسة التموين,300'));

  expect(shop.accountBalance('payables')).toBe(riyals(-300));
});

test('importing again after a receipt changes nothing', async () => {
  const shop = await openShop();
  await importCustomers(shop, CAFE);
  const [customer] = await partiesOf(shop);
  await shop.collect({ customer, amount: riyals(200) });

  await importCustomers(shop, CAFE);

  expect(await partiesOf(shop)).toMatchObject([{ balance: riyals(300) }]);
});

test.each([
  ['balance', 'مقهى الأصيل,0500000123,450', { balance: riyals(450) }],
  ['name', 'مقاهي الأصيل,+966 50 000 0123,', { name: 'مقاهي الأصيل', balance: riyals(500) }],
  ['phone', 'مقهى الأصيل,0500000999,500', { phone: '0500000999', balance: riyals(500) }],
])('a corrected %s updates the same customer', async (_field, row, expected) => {
  const shop = await openShop();
  await importCustomers(shop, CAFE);

  await importCustomers(shop, row);

  expect(await partiesOf(shop)).toMatchObject([expected]);
});

test('a namesake with another phone and another balance is not guessed at', async () => {
  const shop = await openShop();
  await importCustomers(shop, CAFE);

  await expect(importCustomers(shop, 'مقهى الأصيل,0500000999,70')).rejects.toMatchObject({
    fields: { 'rows[2].name': 'ambiguousParty' },
  });
});

test.each([
  ['name', 'مقهى الأصيل,0500000999,70'],
  ['phone', 'مطعم الأصيل,0500000123,70'],
])('two rows that share a %s stay two customers when only one was written', async (_field, row) => {
  const shop = await openShop();
  await importCustomers(shop, CAFE);

  expect(await importCustomers(shop, row, CAFE)).toMatchObject({ created: 1, unchanged: 1 });
});

test('a customer listed twice is refused', async () => {
  const shop = await openShop();

  await expect(importCustomers(shop, CAFE, 'مقهى الأصيل,+966500000123,70')).rejects.toMatchObject({
    fields: { 'rows[3].name': 'repeatedInFile' },
  });
});

test('a supplier of the same name is no match for a customer', async () => {
  const shop = await openShop();
  await shop.addSupplier({ name: 'مقهى الأصيل', phone: '0500000123' });

  expect(await importCustomers(shop, CAFE)).toMatchObject({ created: 1 });
});
