import fc from 'fast-check';
import { calculateTotals, lineAmount, taxCategories } from './totals';

const line = (unitPrice, fields = {}) => ({
  qty: 1000,
  unitPrice,
  discount: 0,
  taxCategory: 'standard',
  ...fields,
});

test('3 at 20 with 15% VAT total 69', () => {
  expect(calculateTotals([line(2000, { qty: 3000 })], 1500, false).total).toBe(6900);
});

test('a net of 1.50 has VAT of 0.23', () => {
  expect(calculateTotals([line(150)], 1500, false).vat).toBe(23);
});

test('3 at 1.235 dinars with 10% VAT total 4.076', () => {
  expect(calculateTotals([line(1235, { qty: 3000 })], 1000, false).total).toBe(4076);
});

test('a discount comes off before VAT', () => {
  expect(calculateTotals([line(1000, { qty: 3000, discount: 100 })], 1500, false).total).toBe(3335);
});

test('VAT is rounded once, not summed from the lines', () => {
  expect(calculateTotals([line(150), line(150)], 1500, false).vat).toBe(45);
});

test.each(['zeroRated', 'exempt'])('a %s line bears no VAT', (taxCategory) => {
  expect(calculateTotals([line(1000), line(5000, { taxCategory })], 1500, false).vat).toBe(150);
});

test('a shelf price of 10.00 is 8.70 and 1.30', () => {
  expect(calculateTotals([line(1000)], 1500, true)).toMatchObject({ subtotal: 870, vat: 130 });
});

test('shelf prices of 12.00 and 19.00 share a net of 26.96', () => {
  expect(calculateTotals([line(1200), line(1900)], 1500, true)).toMatchObject({
    subtotal: 2696,
    vat: 404,
    lines: [{ net: 1044 }, { net: 1652 }],
  });
});

test('no shelf price changes when prices include VAT', () => {
  const anyLine = fc.record({
    qty: fc.integer({ min: 1, max: 99_000 }),
    unitPrice: fc.nat(1e6),
    discount: fc.constant(0),
    taxCategory: fc.constantFrom(...taxCategories),
  });
  fc.assert(
    fc.property(fc.array(anyLine), (lines) => {
      const grosses = calculateTotals(lines, 1500, true).lines.map(({ net, vat }) => net + vat);
      expect(grosses).toEqual(lines.map(lineAmount));
    }),
    { seed: 1 },
  );
});
