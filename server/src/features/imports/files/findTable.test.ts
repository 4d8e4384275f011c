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
