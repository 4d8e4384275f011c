import { csv } from '@mizan/tests/imports';
import { unpack } from '../packedRows';
import { readImport } from './readImport';

const read = (list, lines, pricesIncludeVat = false) =>
  readImport({ list, bytes: csv(...lines), currency: 'SAR', pricesIncludeVat });
const rowsOf = (list, ...lines) => [...unpack(read(list, lines).rows)];

test.each([
  ['products', 'name,sku,price', 'Total,924,30'],
  ['products', 'name,barcode,price', 'مجموع الفتاوى,6281000000017,30'],
  ['suppliers', 'name,phone', 'Total,0500000123'],
])('a last row of %s with a code of its own is no total: %s', (list, header, row) => {
  expect(rowsOf(list, header, row)).toMatchObject([{ number: 2, problems: [] }]);
});

test.each(['إجمالي الأرصدة', 'المجموع:', 'Total balance'])('«%s» is no customer', (label) => {
  expect(rowsOf('customers', 'name,balance', 'مقهى,5', `${label},5`)).toHaveLength(1);
});

test.each(['مجموعة النور', 'Total Care'])('«%s» is a customer', (name) => {
  expect(rowsOf('customers', 'name,balance', 'مقهى,5', `${name},5`)).toHaveLength(2);
});

test('a total with rows under it is refused', () => {
  const rows = rowsOf('customers', 'name,balance', 'مقهى,5', 'الإجمالي,5', 'مخبز,7');

  expect(rows.flatMap((row) => row.problems)).toEqual([{ row: 3, code: 'totalsAmongRows' }]);
});

test.each([
  'طُبع بواسطة النظام',
  'تمت الطباعة بواسطة: أحمد',
  'تم إنشاء هذا التقرير بواسطة النظام',
  'أُنشئ بتاريخ ٨/١/٢٠٢٧',
  'تاريخ الطباعة: 2027-01-08,صفحة ١ من ٢',
  'عدد العملاء: 1',
  'نهاية القائمة',
  'Printed by admin',
  ',,Page 1 of 1',
])('the footer «%s» is no customer', (footer) => {
  const rows = rowsOf('customers', 'name,phone,city', 'مقهى,0500000123,', '', footer);

  expect(rows).toMatchObject([{ values: { name: 'مقهى' }, problems: [] }]);
});

test('a footer under a list of names alone is no supplier', () => {
  expect(rowsOf('suppliers', 'name', 'مطحنة', '', 'طُبع بواسطة النظام')).toHaveLength(1);
});

test('a total with only a footer under it is left out', () => {
  const rows = rowsOf('customers', 'name,balance', 'مقهى,5', 'الإجمالي,5', 'طُبع بواسطة النظام');

  expect(rows).toMatchObject([{ number: 2, problems: [] }]);
});

test('a name that reads like a footer is a customer if it has a balance', () => {
  expect(rowsOf('customers', 'name,balance', 'مقهى,5', 'Printed by Noor,7')).toHaveLength(2);
});

test('a last line set apart, which could be a note or a name, is refused', () => {
  const rows = rowsOf('customers', 'name,balance', 'مقهى,5', '', 'مع تحيات قسم الحسابات');

  expect(rows.flatMap((row) => row.problems)).toEqual([
    { row: 4, field: 'name', code: 'noteOrRecord', value: 'مع تحيات قسم الحسابات' },
  ]);
});

test.each([
  ['has only a name', ['name,balance', 'مقهى,5', 'مخبز']],
  ['follows an empty row', ['name,balance', 'مقهى,5', '', 'مخبز,7']],
  ['follows an empty row in a list of names', ['name', 'مقهى', '', 'مخبز']],
])('a last customer who %s is read', (_case, lines) => {
  expect(rowsOf('customers', ...lines).at(-1).values).toMatchObject({ name: 'مخبز' });
});

test('a thousands comma does not shift a row into an empty last column unseen', () => {
  const rows = rowsOf('products', 'sku,name,price,qty,notes', 'A,شاي,5,100,', 'B,بن,1,250,7,');

  expect(rows.flatMap((row) => row.problems)).toEqual([{ row: 3, code: 'moreCellsThanHeaders' }]);
});

test('a thousands comma does not shift a row into untitled columns unseen', () => {
  const [row] = rowsOf('products', 'sku,name,price,qty,,', 'B,بن,1,250,7,,');

  expect(row.problems).toEqual([{ row: 2, code: 'moreCellsThanHeaders' }]);
});

test('a separator after every row is no shift', () => {
  const [row] = rowsOf('products', 'sku,name,price,qty', 'A,شاي,5,100,');

  expect(row.values).toMatchObject({ price: 500, qty: 100_000 });
});

test.each([
  ['Price (USD)', false, ['otherCurrency']],
  ['Price (SAR)', false, []],
  ['السعر (شامل الضريبة)', false, ['otherVatBasis']],
  ['السعر شامل الضريبة', true, []],
  ['السعر (غير شامل الضريبة)', false, []],
  ['Price (excl. VAT)', true, ['otherVatBasis']],
])('the header «%s», where pricesIncludeVat is %s, gives %j', (title, pricesIncludeVat, codes) => {
  const { headerProblems } = read('products', [`sku,${title}`, 'A,115'], pricesIncludeVat);

  expect(headerProblems.map(({ code }) => code)).toEqual(codes);
});
