import { createFormat } from './format';

const format = createFormat({ currency: 'SAR', timeZone: 'Asia/Riyadh' }, 'arabic');
const invoices = { one: 'فاتورة واحدة', two: 'فاتورتان', few: 'فواتير', many: 'فاتورة' };

test.each([
  [1, 'فاتورة واحدة'],
  [2, 'فاتورتان'],
  [3, '٣ فواتير'],
  [11, '١١ فاتورة'],
  [103, '١٠٣ فواتير'],
])('%i is counted as %s', (count, words) => {
  expect(format.count(count, invoices)).toBe(words);
});

test('a negative amount keeps its sign on the left', () => {
  expect(format.amount(-125050)).toBe('\u2066-١٬٢٥٠٫٥٠\u2069');
});

test("a moment is Gregorian, on the company's clock", () => {
  expect(format.moment('2027-03-31T21:30:00Z')).toBe('١ أبريل ٢٠٢٧، ١٢:٣٠ ص');
});
