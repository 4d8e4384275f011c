import type { CalendarEvent, CalendarMonth, EventInput } from '@mizan/domain/api/events';
import { shiftToMonth } from '@mizan/domain/calendar';
import type { Day } from '@mizan/domain/days';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useEventsOn(day: Day): LoadingList<CalendarEvent> {
  return useServerList('/events', { from: day, to: day });
}

/** For every day in the weeks of this day's month. */
export function useEventCounts(day: Day): CalendarMonth['eventCounts'] {
  const month = useServerRecord<CalendarMonth>('/calendar', { monthOf: shiftToMonth(day, 0) });
  return month.data?.eventCounts ?? {};
}

export function useEvent(id: string): Loading<CalendarEvent> {
  return useServerRecord(`/events/${id}`);
}

export function useSaveEvent(
  id: string | undefined,
): (input: EventInput) => Promise<CalendarEvent> {
  const send = useSend();
  return (input) => (id ? send('PATCH', `/events/${id}`, input) : send('POST', '/events', input));
}

export function useDeleteEvent(id: string): () => Promise<CalendarEvent> {
  const send = useSend();
  return () => send('DELETE', `/events/${id}`);
}
