import {
  countDays,
  instantOf,
  periodOfEvent,
  shiftToMonth,
  weekAround,
  weeksOfMonth,
} from './calendar';

test('ten in Riyadh is seven in UTC', () => {
  expect(instantOf('2027-03-11', '10:00', 'Asia/Riyadh')).toBe('2027-03-11T07:00:00.000Z');
});

test('a day whose midnight the clocks skip starts at its first real moment', () => {
  expect(instantOf('2024-04-26', '00:00', 'Africa/Cairo')).toBe('2024-04-25T22:00:00.000Z');
});

test('the morning after the clocks change is on the new clock', () => {
  expect(instantOf('2024-04-26', '09:00', 'Africa/Cairo')).toBe('2024-04-26T06:00:00.000Z');
});

test('an event that ends at midnight does not touch the next day', () => {
  const event = { start: '2027-03-11T19:00:00Z', end: '2027-03-11T21:00:00Z' };

  expect(periodOfEvent(event, 'Asia/Riyadh')).toEqual({ from: '2027-03-11', to: '2027-03-11' });
});

test('a period counts both its first and its last day', () => {
  expect(countDays({ from: '2027-03-14', to: '2027-03-16' })).toBe(3);
});

test('a week starts on Sunday', () => {
  expect(weekAround('2027-03-13')[0]).toBe('2027-03-07');
});

test.each([
  ['2026-02-10', 4],
  ['2027-03-10', 5],
  ['2027-01-10', 6],
])('the month of %s has %d weeks', (day, weeks) => {
  expect(weeksOfMonth(day)).toHaveLength(weeks);
});

test('the month after the 31st of January is February', () => {
  expect(shiftToMonth('2027-01-31', 1)).toBe('2027-02-01');
});
