import { localTimeOf, type Day } from '@mizan/domain/days';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { parseISO } from 'date-fns/parseISO';

// Dates as a notice words them. The phone changes the digits to its reader's.

export function dayText(day: Day): string {
  return format(parseISO(day), 'd MMMM', { locale: ar });
}

export function momentText(instant: string, timeZone: string): string {
  const local = parseISO(localTimeOf(new Date(instant), timeZone));
  return format(local, 'EEEE d MMMM، h:mm a', { locale: ar });
}
