import { quarterSoFar, sameDaysOfLastMonth, splitPeriod } from './periods';

test.each([
  ['2027-03-10', '2027-02-01', '2027-02-10'],
  ['2027-03-31', '2027-02-01', '2027-02-28'],
  ['2028-03-30', '2028-02-01', '2028-02-29'],
  ['2027-01-05', '2026-12-01', '2026-12-05'],
])('on %s the same days of last month are %s to %s', (today, from, to) => {
  expect(sameDaysOfLastMonth(today)).toEqual({ from, to });
});

test.each([
  ['2027-03-31', '2027-01-01'],
  ['2027-04-01', '2027-04-01'],
  ['2027-12-15', '2027-10-01'],
])('the quarter of %s starts on %s', (today, from) => {
  expect(quarterSoFar(today).from).toBe(from);
});

test('a period split by month keeps its own first and last days', () => {
  expect(splitPeriod({ from: '2027-01-20', to: '2027-03-05' }, 'month')).toEqual([
    { from: '2027-01-20', to: '2027-01-31' },
    { from: '2027-02-01', to: '2027-02-28' },
    { from: '2027-03-01', to: '2027-03-05' },
  ]);
});
