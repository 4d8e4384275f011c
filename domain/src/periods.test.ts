import { quarterSoFar, sameDaysOfLastMonth, splitPeriod, wholeMonthsOf } from './periods';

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

test('a period is its whole months and the days around them', () => {
  expect(wholeMonthsOf({ from: '2026-01-15', to: '2026-04-10' }, '2026-06-01')).toEqual({
    months: { from: '2026-02', to: '2026-03' },
    days: [
      { from: '2026-01-15', to: '2026-01-31' },
      { from: '2026-04-01', to: '2026-04-10' },
    ],
  });
});

test('a period with no whole month is only days', () => {
  const period = { from: '2026-01-15', to: '2026-02-10' };

  expect(wholeMonthsOf(period, '2026-06-01')).toEqual({ days: [period] });
});

test('the month so far is whole', () => {
  expect(wholeMonthsOf({ from: '2026-06-01', to: '2026-06-12' }, '2026-06-12')).toEqual({
    months: { from: '2026-06', to: '2026-06' },
    days: [],
  });
});
