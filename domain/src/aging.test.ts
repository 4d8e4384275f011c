import { ageItems, amountDue, bucketOf } from './aging';
import { shiftDay } from './days';

const asOf = '2027-06-30';

test.each([
  [-1, 'notYetDue'],
  [0, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [60, 'upTo60'],
  [61, 'upTo90'],
  [90, 'upTo90'],
  [91, 'over90'],
])('a debt %i days past its due date is in %s', (days, bucket) => {
  const debt = { date: '2027-01-01', dueDate: shiftDay(asOf, -days), remaining: 100 };

  expect(bucketOf(debt, asOf)).toBe(bucket);
});

test('a debt with no due date ages from its own date', () => {
  expect(bucketOf({ date: '2027-05-16', dueDate: null, remaining: 100 }, asOf)).toBe('upTo60');
});

test('the amount due leaves out what is not yet due, and takes off the credit', () => {
  const items = [
    { date: asOf, dueDate: null, remaining: 500 },
    { date: asOf, dueDate: '2027-07-15', remaining: 230 },
    { date: asOf, dueDate: null, remaining: -400 },
  ];

  expect(amountDue(ageItems(items, asOf))).toBe(100);
});
