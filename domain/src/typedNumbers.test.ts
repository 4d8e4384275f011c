import { parseTypedNumber } from './typedNumbers';

test.each([
  '1250.5',
  '1,250.50',
  '١٬٢٥٠٫٥٠',
  '۱۲۵۰.۵',
  '1250,50',
  '1.250,50',
  '1 250.50',
  '\u200F1250.500 ',
])('%s is 1250.50', (typed) => {
  expect(parseTypedNumber(typed, 2)).toEqual({ value: 125050 });
});

test('a comma before three digits groups an amount', () => {
  expect(parseTypedNumber('1,250', 2)).toEqual({ value: 125000 });
});

test('a comma before three digits is ambiguous where three decimals are allowed', () => {
  expect(parseTypedNumber('1,250', 3)).toEqual({ problem: 'ambiguousNumber' });
});

test('a point before three digits is ambiguous in an amount', () => {
  expect(parseTypedNumber('1.250', 2)).toEqual({ problem: 'ambiguousNumber' });
});

test('a minus sign is kept', () => {
  expect(parseTypedNumber('-0,375', 3)).toEqual({ value: -375 });
});

test('a fraction of a halala is refused, not rounded', () => {
  expect(parseTypedNumber('0.125', 2)).toEqual({ problem: 'tooManyDecimals' });
});

test.each(['', '.', '1 2', '1e3', '1.2.3', 'عشرة'])('"%s" is not a number', (typed) => {
  expect(parseTypedNumber(typed, 2)).toEqual({ problem: 'notANumber' });
});
