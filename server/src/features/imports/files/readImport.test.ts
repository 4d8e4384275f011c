import { csv, workbook, workbookOfSheets, workbookOfXml } from '@mizan/tests/imports';
import { zipSync } from 'fflate';
import { unpack } from '../packedRows';
import { readImport } from './readImport';

function read(bytes, options = {}) {
  return readImport({
    list: 'products',
    currency: 'SAR',
    pricesIncludeVat: false,
    bytes,
    ...options,
  });
}

const rowsOf = (bytes, options?) => [...unpack(read(bytes, options).rows)];
const valuesOf = (bytes, options?) => rowsOf(bytes, options).map((row) => row.values);
const problemsOf = (bytes, options?) => rowsOf(bytes, options).flatMap((row) => row.problems);
const refusalWith = (code) => expect.objectContaining({ code });

const TEA = { sku: '00417', name: 'شاي, أخضر', price: 125_050, qty: 1_500_000 };
const HEADER = 'sku,name,price,qty';
const ROW = '00417,"شاي, أخضر",1250.50,1500';

test.each([
  ['nothing unusual', [HEADER, ROW]],
  ['a byte-order mark and Windows line ends', [`\uFEFF${HEADER}\r`, `${ROW}\r`]],
  ['semicolons and decimal commas', ['sku;name;price;qty', '00417;شاي, أخضر;1.250,50;1.500']],
  ['Arabic commas', ['الرمز،الاسم،السعر،الكمية', '00417،شاي, أخضر،1250.5،1500']],
  ["another program's headers", ['Item Code,Item Name,Sell Price,Stock Qty', ROW]],
  ['a separator after each row', [HEADER, `${ROW},`]],
  ['tabs', ['sku\tname\tprice\tqty', '00417\tشاي, أخضر\t1250.5\t1500']],
  ['a title', ['الأصناف, مارس, 2027', '', 'sku;name;price;qty', '00417;شاي, أخضر;1250.5;1500']],
  ['empty rows', [HEADER, '', ',,,', ROW, '  ', '']],
  ['a row of totals', [HEADER, ROW, 'الإجمالي,,1250.50 ر.س,1500']],
  ['its header repeated', [HEADER, ROW, HEADER]],
  ['spaces after separators', ['SKU, Name, Price, Stock', '00417, "شاي, أخضر", 1250.50, 1500']],
  ['Arabic headers', ['الكميه,السعر (ر.س),إسم الصنف,الكود', '1500,1250.5,"شاي, أخضر",00417']],
  ['headers in both languages', ['الرمز / SKU,الاسم / Name,السعر / Price,الكمية / Qty', ROW]],
  ['Arabic-Indic digits', [HEADER, '٠٠٤١٧,"شاي, أخضر",١٬٢٥٠٫٥٠,١٥٠٠']],
  ['thousands separators', [HEADER, '00417,"شاي, أخضر","1,250.50","1,500"']],
  ['ر.س after a price', [HEADER, '00417,"شاي, أخضر",1250.50 ر.س.\u200F,1500']],
  ['ر.س before a price', [HEADER, '00417,"شاي, أخضر",ر.س.1250.50,1500']],
  ['a SKU guarded from Excel', [HEADER, '="00417","شاي, أخضر",1250.50,1500']],
])('a CSV with %s reads as the clean one', (_change, lines) => {
  expect(valuesOf(csv(...lines))).toEqual([TEA]);
});

test.each([
  ['price', 'عشرون', 'notANumber'],
  ['price', '20 $', 'notANumber'],
  ['price', '10-20', 'notANumber'],
  ['price', '1.250', 'ambiguousNumber'],
  ['price', '0.125', 'tooManyDecimals'],
  ['price', '-5', 'tooSmall'],
  ['price', '#N/A', 'cellHasError'],
  ['qty', '1,500', 'ambiguousNumber'],
  ['barcode', '6.281E+12', 'digitsLost'],
  ['taxCategory', 'ربما', 'unknownChoice'],
  ['name', 'ش'.repeat(121), 'tooLong'],
])('a %s of "%s" is refused as %s', (field, cell, code) => {
  expect(problemsOf(csv(`sku;${field}`, `A;${cell}`))).toMatchObject([{ row: 2, field, code }]);
});

test('a bad row has the number that the spreadsheet shows', () => {
  expect(problemsOf(csv('الأصناف', '', 'sku,price', 'A,1', '', 'B,غالٍ'))).toEqual([
    { row: 6, field: 'price', code: 'notANumber', value: 'غالٍ' },
  ]);
});

test('a repeated SKU names the row that it repeats', () => {
  expect(problemsOf(csv('sku,price', 'tea-1,1', 'TEA-١,2'))).toMatchObject([
    { row: 3, code: 'repeatedInFile', repeats: 2 },
  ]);
});

test('a thousands comma outside quotes does not shift the columns unseen', () => {
  expect(problemsOf(csv(HEADER, 'A,شاي,1,250,7'))).toEqual([
    { row: 2, code: 'moreCellsThanHeaders' },
  ]);
});

test('a quote left open does not swallow rows unseen', () => {
  expect(problemsOf(csv('sku,name', 'A,"شاي', 'B,قهوة'))).toEqual([
    { row: 2, code: 'brokenQuotes' },
  ]);
});

test('two columns under one header are left for the user to choose from', () => {
  const { headerProblems } = read(csv('sku,السعر (جملة),السعر (مفرق)', 'A,8,10'));

  expect(headerProblems).toEqual([{ row: 1, field: 'price', code: 'twinHeaders' }]);
});

test("the user's matching replaces the headers'", () => {
  expect(valuesOf(csv('أ,ب,price', 'A,7,9'), { columns: 'sku:0,price:1' })).toEqual([
    { sku: 'A', price: 700 },
  ]);
});

test('a dinar has three decimals', () => {
  expect(valuesOf(csv('sku,price', 'A,1.235 د.ب'), { currency: 'BHD' })).toMatchObject([
    { price: 1235 },
  ]);
});

test.each(['-500', '500-', '(500.00)'])('%s is a balance below zero', (cell) => {
  expect(valuesOf(csv('name,balance', `مقهى,${cell}`), { list: 'customers' })).toMatchObject([
    { openingBalance: -50_000 },
  ]);
});

test("a workbook's list is found behind a sheet of notes and a title", async () => {
  const file = await workbookOfSheets({
    notes: [['جرد مارس']],
    list: [['الأصناف'], [], [null, ...HEADER.split(',')], [null, '00417', TEA.name, 1250.5, 1500]],
  });

  expect(valuesOf(file)).toEqual([TEA]);
});

test('suppliers are read from their own sheet', async () => {
  const file = await workbookOfSheets({
    العملاء: [['الاسم'], ['مقهى']],
    الموردين: [['الاسم'], ['مصنع']],
  });

  expect(valuesOf(file, { list: 'suppliers' })).toEqual([{ name: 'مصنع' }]);
});

test('a number shown with leading zeros keeps them', async () => {
  const file = await workbook(['sku'], [{ value: 417, format: '00000' }]);

  expect(valuesOf(file)).toEqual([{ sku: '00417' }]);
});

test('a barcode stored as a number keeps every digit', async () => {
  expect(valuesOf(await workbook(['barcode'], [6281000000017]))).toEqual([
    { barcode: '6281000000017' },
  ]);
});

test("a price in Excel's riyal format is no date", async () => {
  const format = '_-* #,##0.00\\ [$ر.س.‏-401]_-;[Red]\\-#,##0.00';

  expect(valuesOf(await workbook(['price'], [{ value: 12.5, format }]))).toEqual([{ price: 1250 }]);
});

test("a formula's result is read without the noise of floating point", () => {
  const file = workbookOfXml(['price'], ['<c><f>1.1*3</f><v>3.3000000000000003</v></c>']);

  expect(valuesOf(file)).toEqual([{ price: 330 }]);
});

test('a formula that failed is no empty cell', () => {
  const file = workbookOfXml(['sku', 'qty'], ['A', '<c t="e"><v>#N/A</v></c>']);

  expect(problemsOf(file)).toMatchObject([{ field: 'qty', code: 'cellHasError' }]);
});

test('a SKU that Excel made a date is refused', async () => {
  const file = await workbook(['sku'], [{ value: new Date('2027-03-12'), format: 'd-mmm' }]);

  expect(problemsOf(file)).toMatchObject([{ field: 'sku', code: 'cellIsDate' }]);
});

test.each([
  ['Windows-1256 text', Buffer.from('sku,name\nA,\xD4\xC7\xED', 'latin1'), 'fileNotUtf8'],
  ['UTF-16 text', Buffer.from('sku,name\nA,tea', 'utf16le'), 'fileNotUtf8'],
  ['an empty file', csv(), 'fileHasNoRows'],
  ['a header alone', csv(HEADER), 'fileHasNoRows'],
  ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'fileUnreadable'],
  ['half a workbook', workbookOfXml(['sku'], ['A']).subarray(0, 200), 'fileUnreadable'],
  ['a zip of something else', zipSync({ 'notes.txt': new Uint8Array(1) }), 'fileUnreadable'],
  ['a list of 50,001 rows', csv('sku', 'A\n'.repeat(50_001)), 'fileHasTooManyRows'],
])('%s is refused whole', (_kind, bytes, code) => {
  expect(() => read(bytes)).toThrow(refusalWith(code));
});
