import { hoursOf } from './hours';

const hoursWith = (start) => hoursOf('2027-03-10', [{ start }], 'Asia/Riyadh');

test("an event stands in its hour on the company's clock", () => {
  const hours = hoursWith('2027-03-10T11:30:00Z');

  expect(hours.find((hour) => hour.events.length > 0).id).toBe('14:00');
});

test('the day starts earlier for an early event', () => {
  expect(hoursWith('2027-03-10T02:00:00Z')[0].id).toBe('05:00');
});

test('an event that began the day before stands in the first hour', () => {
  expect(hoursWith('2027-03-09T15:00:00Z')[0]).toMatchObject({ id: '08:00', events: [{}] });
});

test('an event goes on through each later hour that begins before its end', () => {
  const event = { start: '2027-03-10T06:30:00.000Z', end: '2027-03-10T09:00:00.000Z' };

  const hours = hoursOf('2027-03-10', [event], 'Asia/Riyadh');

  expect(hours.filter((hour) => hour.ongoing.length > 0).map(({ id }) => id)).toEqual([
    '10:00',
    '11:00',
  ]);
});
