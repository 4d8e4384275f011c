import { instantOf } from '@mizan/domain/calendar';
import { dayOf, shiftDay, type Day } from '@mizan/domain/days';

export const DEMO_TIME_ZONE = 'Asia/Riyadh';
const OPENS = '09:00';
const CLOSES = '21:30';

const timeOn = (day: Day, time: string): number => Date.parse(instantOf(day, time, DEMO_TIME_ZONE));

/**
 * Goes back in the hours that the shop is open: 1 is yesterday's close, and 1.5 is halfway through
 * yesterday's trading. Before opening time today's hours run from midnight, so that it has sales.
 */
export function tradingDaysBefore(now: Date, daysAgo: number): Date {
  const day = shiftDay(dayOf(now, DEMO_TIME_ZONE), -Math.floor(daysAgo));
  const end = Math.min(timeOn(day, CLOSES), now.getTime());
  const start = timeOn(day, end > timeOn(day, OPENS) ? OPENS : '00:00');
  return new Date(end - (daysAgo % 1) * (end - start));
}
