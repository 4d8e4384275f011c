import { instantOf } from '@mizan/domain/calendar';
import { dayOf, shiftDay, type Day } from '@mizan/domain/days';

export const DEMO_TIME_ZONE = 'Asia/Riyadh';
const OPENS = '09:00';
const CLOSES = '21:30';

const timeOn = (day: Day, time: string): number => Date.parse(instantOf(day, time, DEMO_TIME_ZONE));

/**
 * Goes back in the hours that the shop is open: 1 is yesterday's close, and 1.5 is halfway through
 * yesterday's trading. Before opening time, the latest day of trading is the one before.
 */
export function tradingDaysBefore(now: Date, daysAgo: number): Date {
  const today = dayOf(now, DEMO_TIME_ZONE);
  const latestDay = now.getTime() > timeOn(today, OPENS) ? today : shiftDay(today, -1);
  const day = shiftDay(latestDay, -Math.floor(daysAgo));
  const end = Math.min(timeOn(day, CLOSES), now.getTime());
  return new Date(end - (daysAgo % 1) * (end - timeOn(day, OPENS)));
}
