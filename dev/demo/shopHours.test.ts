import { tradingDaysBefore } from './shopHours';

const inRiyadh = (time) => new Date(`${time}+03:00`);

test.each([
  ['before opening spreads today since midnight', '2026-03-10T02:00', 0.5, '2026-03-10T01:00'],
  ['after closing ends at that close', '2026-03-10T23:30', 0, '2026-03-10T21:30'],
  ['in the morning spreads today since opening', '2026-03-10T11:00', 0.5, '2026-03-10T10:00'],
  ['in the morning gives yesterday its full hours', '2026-03-10T11:00', 1.5, '2026-03-09T15:15'],
])('a demo made %s', (_name, now, daysAgo, expected) => {
  expect(tradingDaysBefore(inRiyadh(now), daysAgo)).toEqual(inRiyadh(expected));
});
