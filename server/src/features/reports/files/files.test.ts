import { riyals, units } from '@mizan/tests/amounts';
import { moveMoney } from '@mizan/tests/books';
import { downloadText } from '@mizan/tests/download';
import { openShop } from '@mizan/tests/shop';
import { parse } from 'papaparse';

async function readCsv(shop, name, query = {}) {
  return parse(await downloadText(shop, `/reports/${name}.csv`, query), { skipEmptyLines: true })
    .data;
}

test('a CSV starts with the mark by which Excel knows UTF-8', async () => {
  const shop = await openShop();

  expect(await downloadText(shop, '/reports/profit.csv')).toMatch(/^\uFEFFالبند,/);
});

test('amounts are plain numbers, negative ones too', async () => {
  const shop = await openShop();
  await shop.collect({ customer: await shop.addCustomer(), amount: riyals(1250.5) });

  const [, row] = await readCsv(shop, 'aging');

  expect(row).toEqual([
    'مقهى الأصيل',
    '0.00',
    '0.00',
    '0.00',
    '0.00',
    '0.00',
    '-1250.50',
    '-1250.50',
  ]);
});

test('a currency with three decimals keeps them', async () => {
  const shop = await openShop({ currency: 'BHD' });
  await shop.sell({ qty: units(3), unitPrice: 1235 });

  expect((await readCsv(shop, 'sales-by-branch')).at(-1)).toEqual(['الإجمالي', '3.705']);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1,"2"\n3'])(
  'the name %j is no formula',
  async (name) => {
    const shop = await openShop();
    await shop.sell({ customer: await shop.addCustomer({ name }) });

    const [, [cell]] = await readCsv(shop, 'aging');

    expect(cell).toBe(`'${name}`);
  },
);

test("the cash flow's CSV names money in and out as its screen does", async () => {
  const [headings] = await readCsv(await openShop(), 'cash-flow');

  expect(headings).toEqual(['الحساب', 'البند', 'وارد', 'صادر', 'الرصيد']);
});

test('a CSV has every row, whatever page is asked for', async () => {
  const shop = await openShop();
  for (const price of [10, 20, 30]) await shop.sell({ unitPrice: riyals(price) });

  const rows = await readCsv(shop, 'sales-by-product', { limit: 1 });

  expect(rows.map((row) => row[4])).toEqual(['صافي المبيعات', '30.00', '20.00', '10.00', '60.00']);
});

test("a ledger's CSV runs from its opening balance to its closing one", async () => {
  const shop = await openShop();
  await moveMoney(shop, 'opening', riyals(500), { date: '2027-02-01' });
  await moveMoney(shop, 'drawings', riyals(200));

  const [, ...rows] = await readCsv(shop, 'ledger', { account: 'bank', from: '2027-03-01' });

  expect(rows).toEqual([
    ['', 'رصيد أول الفترة', '', '', '', '', '', '500.00'],
    ['2027-03-10', 'حركة أموال', '', 'مسحوبات المالك', 'الرئيسي', '0.00', '200.00', '300.00'],
    ['', 'رصيد آخر الفترة', '', '', '', '0.00', '200.00', '300.00'],
  ]);
});

test('a ledger names a reversal as one', async () => {
  const shop = await openShop();
  const move = await moveMoney(shop, 'capital', riyals(500));
  await shop.post(`/money-moves/${move.id}/reversal`, { reason: 'سُجّلت خطأ' });

  const rows = await readCsv(shop, 'ledger', { account: 'bank' });

  expect(rows.slice(2, -1).map((row) => row[1])).toEqual(['حركة أموال', 'عكس حركة أموال']);
});

test.each([
  'sales-by-period',
  'sales-by-product',
  'sales-by-branch',
  'profit',
  'aging',
  'cash-flow',
  'vat-return',
  'stock-value',
  'trial-balance',
  'balance-sheet',
])('every row of %s has a cell under each heading', async (name) => {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(5) });
  await shop.sell({ product, payments: [{ method: 'cash', amount: riyals(3) }] });

  const [headings, ...rows] = await readCsv(shop, name);

  expect(new Set(rows.map((row) => row.length))).toEqual(new Set([headings.length]));
});

test("the journal is written in hledger's format, with a branch's name kept on one line", async () => {
  const shop = await openShop({ branchName: 'فرع\nالعليا' });
  await moveMoney(shop, 'capital', riyals(1500));

  const journal = await downloadText(shop, '/reports/journal');

  expect(journal.split('\n\n')[1].split('\n')).toEqual([
    '2027-03-10 moneyMove  ; branch: فرع العليا',
    '    assets:bank  1500.00 SAR',
    '    equity:owner  -1500.00 SAR',
    '',
  ]);
});
