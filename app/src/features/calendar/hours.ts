import type { CalendarEvent } from '@mizan/domain/api/events';
import { instantOf } from '@mizan/domain/calendar';
import { localTimeOf, type Day } from '@mizan/domain/days';

export interface Hour {
  /** As HH:00. */
  id: string;
  events: CalendarEvent[];
  /** Those that stand in an earlier hour and have not ended. */
  ongoing: CalendarEvent[];
}

const WORKING_HOURS = [8, 22];

/** The working hours, widened to hold every event. One that began on an earlier day stands first. */
export function hoursOf(day: Day, events: CalendarEvent[], timeZone: string): Hour[] {
  const starts = events.map(({ start }) => {
    const local = localTimeOf(new Date(start), timeZone);
    return local.startsWith(day) ? Number(local.slice(11, 13)) : undefined;
  });
  const shown = [...WORKING_HOURS, ...starts.filter((hour) => hour !== undefined)];
  const first = Math.min(...shown);

  return Array.from({ length: Math.max(...shown) - first + 1 }, (_, index) => {
    const hour = first + index;
    const id = `${String(hour).padStart(2, '0')}:00`;
    const begins = instantOf(day, id, timeZone);
    return {
      id,
      events: events.filter((_event, at) => (starts[at] ?? first) === hour),
      ongoing: events.filter(({ end }, at) => (starts[at] ?? first) < hour && end > begins),
    };
  });
}
