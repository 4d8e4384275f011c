import { toDecimalText } from '@mizan/domain/money';
import { assert, integer, property } from 'fast-check';
import { toInteger } from './siteFields';

test.each([
  [19.99, 2, 1999],
  [1.005, 2, 101],
  [8.345, 2, 835],
  [0.1 + 0.2, 2, 30],
  ['18.50', 2, 1850],
  ['8.69565217', 2, 870],
  ['-0.50', 2, -50],
  [1.235, 3, 1235],
  [37, 3, 37000],
])('%p with %p decimals is %p', (value, decimals, expected) => {
  expect(toInteger(value, decimals)).toBe(expected);
});

test('every amount survives being sent as a JSON number', () => {
  assert(
    property(integer({ min: 0, max: 999_999_999_999 }), (amount) => {
      expect(toInteger(JSON.parse(toDecimalText(amount, 2)), 2)).toBe(amount);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
