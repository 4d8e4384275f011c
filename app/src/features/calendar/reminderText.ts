import type { Format } from '../../ui/format';
import { lengthForms, strings } from './strings';

const HOUR = 60;
const DAY = 24 * HOUR;

export const usualReminders = [null, 0, 10, 30, HOUR, 2 * HOUR, DAY, 7 * DAY];

export function reminderText(minutes: number | null, format: Format): string {
  if (minutes === null) return strings.noReminder;
  if (minutes === 0) return strings.atStart;
  if (minutes % DAY === 0) return strings.before(format.count(minutes / DAY, lengthForms.days));
  if (minutes % HOUR === 0) return strings.before(format.count(minutes / HOUR, lengthForms.hours));
  return strings.before(format.count(minutes, lengthForms.minutes));
}
