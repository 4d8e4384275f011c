import { array, type InferType } from 'yup';
import { minutesBetween } from '../calendar';
import type { Day } from '../days';
import { limits } from '../limits';
import { day, exactly, id, instant, integer, name, requiredId } from './fields';
import type { Notice } from './notifications';
import { listQuerySchema } from './paging';

export const eventInputSchema = exactly({
  id,
  title: name,
  start: instant.required('required'),
  end: instant.required('required').test('length', (end, { parent, createError }) => {
    const minutes = minutesBetween(parent.start, end);
    if (minutes <= 0) return createError({ message: 'endNotAfterStart' });
    if (minutes > limits.eventMinutes) return createError({ message: 'eventTooLong' });
    return true;
  }),
  /** With no branch, the whole company sees the event. */
  branchId: id.nullable(),
  attendeeIds: array(requiredId).max(limits.people, 'tooMany'),
  reminderMin: integer(0, limits.reminderMinutes).nullable(),
});
export type EventInput = InferType<typeof eventInputSchema>;

export const eventChangesSchema = eventInputSchema.omit(['id']).partial();
export type EventChanges = InferType<typeof eventChangesSchema>;

/** Without `from`, the list starts with what has not ended yet. */
export const eventQuerySchema = listQuerySchema.shape({ from: day, to: day, branchId: id });
export type EventQuery = InferType<typeof eventQuerySchema>;

export const calendarQuerySchema = exactly({ monthOf: day.required('required') });
export type CalendarQuery = InferType<typeof calendarQuerySchema>;

export interface CalendarEvent {
  id: string;
  title: string;
  start: string;
  end: string;
  branchId: string | null;
  attendeeIds: string[];
  reminderMin: number | null;
  /** A deleted event leaves the calendar, but its notifications still open it. */
  deleted: boolean;
  createdBy: string;
}

export interface CalendarMonth {
  /** How many events touch each day of the month's weeks. Days with none are left out. */
  eventCounts: Record<Day, number>;
}

export interface EventReminder extends Notice {
  id: string;
  /** The instant at which the phone shows it. */
  at: string;
}
