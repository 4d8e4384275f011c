import { dayOf, isDay, localTimeOf, shiftDay } from './days';

test("a day is the company's, whatever the zone of the machine", () => {
  expect(dayOf(new Date('2027-03-31T21:30:00Z'), 'Asia/Riyadh')).toBe('2027-04-01');
});

test('the hour after midnight is hour zero', () => {
  expect(localTimeOf(new Date('2027-03-31T21:30:00Z'), 'Asia/Riyadh')).toBe('2027-04-01T00:30:00');
});

test('days shift across a leap day', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2027-02-30', '2027-13-01', '10/03/2027'])('%s is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});
