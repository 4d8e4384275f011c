import fc from 'fast-check';
import {
  groupThousands,
  prorate,
  shareOut,
  toDecimalText,
  toShortDecimalText,
  valueOf,
} from './money';

test('a half rounds up', () => {
  expect(prorate(5, 1, 2)).toBe(3);
});

test('a negative half rounds away from zero', () => {
  expect(prorate(-5, 1, 2)).toBe(-3);
});

test('a product too large for a float stays exact', () => {
  expect(prorate(999_999_999_999, 9_999_999, 10_000_000)).toBe(999_999_899_999);
});

test('0.375 kg at 45.50 is 17.06', () => {
  expect(valueOf(375, 4550)).toBe(1706);
});

test('the largest remainder takes the odd halala', () => {
  expect(shareOut(2696, [1200, 1900])).toEqual([1044, 1652]);
});

test('shares always add up to the total', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(), weights, (total, parts) => {
      expect(shareOut(total, parts).reduce((sum, share) => sum + share)).toBe(total);
    }),
    { seed: 1 },
  );
});

test.each([
  [125050, 2, '1250.50'],
  [-5, 2, '-0.05'],
  [4076, 3, '4.076'],
])('%i with %i decimals is written %s', (value, decimals, text) => {
  expect(toDecimalText(value, decimals)).toBe(text);
});

test.each([
  [2500, '2.5'],
  [10000, '10'],
  [0, '0'],
])('the quantity %i is written %s', (value, text) => {
  expect(toShortDecimalText(value, 3)).toBe(text);
});

test('only the whole part is grouped', () => {
  expect(groupThousands('-1234567.891')).toBe('-1,234,567.891');
});
