import {
  DAY_MS,
  dayOf,
  localTimeOf,
  MINUTE_MS,
  monthOf,
  shiftDay,
  type Day,
  type Period,
} from './days';
import { daysBetween } from './periods';

/** The instant at which a clock in that zone shows that day and time (HH:mm). */
export function instantOf(day: Day, time: string, timeZone: string): string {
  const shown = Date.parse(`${day}T${time}:00Z`);
  const offsetAt = (instant: number): number =>
    Date.parse(`${localTimeOf(new Date(instant), timeZone)}Z`) - instant;

  // The two differ only when the clocks change. A time that they skip moves forward with them.
  const byOldClock = shown - offsetAt(shown - DAY_MS);
  const byNewClock = shown - offsetAt(shown + DAY_MS);
  const instant = [byOldClock, byNewClock].find((each) => each + offsetAt(each) === shown);
  return new Date(instant ?? byOldClock).toISOString();
}

/** What a clock in that zone shows, as HH:mm. */
export function timeOf(instant: string, timeZone: string): string {
  return localTimeOf(new Date(instant), timeZone).slice(11, 16);
}

export function shiftMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function minutesBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

/** The days that an event touches. One that ends at midnight does not touch the next day. */
export function periodOfEvent(event: { start: string; end: string }, timeZone: string): Period {
  const lastMoment = new Date(Date.parse(event.end) - 1);
  return { from: dayOf(new Date(event.start), timeZone), to: dayOf(lastMoment, timeZone) };
}

export function countDays({ from, to }: Period): number {
  return daysBetween(from, to) + 1;
}

/** The first day of the month that lies so many months from this day's. */
export function shiftToMonth(day: Day, months: number): Day {
  const first = new Date(`${monthOf(day)}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 10);
}

/** Sunday to Saturday. */
export function weekAround(day: Day): Day[] {
  const sunday = shiftDay(day, -new Date(day).getUTCDay());
  return Array.from({ length: 7 }, (_, days) => shiftDay(sunday, days));
}

/** Whole weeks, so the first and the last may reach into the months on either side. */
export function weeksOfMonth(day: Day): Day[][] {
  const first = shiftToMonth(day, 0);
  return [0, 1, 2, 3, 4, 5]
    .map((weeks) => weekAround(shiftDay(first, weeks * 7)))
    .filter((week) => week.some((each) => monthOf(each) === monthOf(day)));
}
