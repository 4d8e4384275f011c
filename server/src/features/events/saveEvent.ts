import {
  eventInputSchema,
  type CalendarEvent,
  type EventChanges,
  type EventInput,
} from '@mizan/domain/api/events';
import { toSearchText } from '@mizan/domain/arabicText';
import { canEditEvent } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { events } from '../../db/schema/events';
import { requireOpenBranch, requirePermission } from '../../db/scope';
import { validate } from '../../http/input';
import { requireActiveColleague } from '../colleagues/queries';
import { eventDeleted, eventMoved, invitedToEvent, takenOffEvent } from './notices';
import { getEvent } from './queries';

export function addEvent(context: Context, input: EventInput): CalendarEvent {
  const event = {
    ...detailsOf(input),
    id: input.id ?? newId(),
    deleted: false,
    createdBy: context.actor.id,
  };
  if (event.branchId) requireOpenBranch(context, event.branchId);
  for (const id of event.attendeeIds) requireActiveColleague(context, id, 'attendeeIds');

  context.db
    .insert(events)
    .values({ ...event, companyId: context.company.id, searchText: toSearchText(event.title) })
    .run();
  notify(context, invitedToEvent(context, event, event.attendeeIds));
  return event;
}

export function changeEvent(context: Context, changes: EventChanges, id: string): CalendarEvent {
  const before = findEditable(context, id);
  // A new start must also fit the old end, so the event is checked as a whole.
  const details = detailsOf(validate(eventInputSchema, { ...detailsOf(before), ...changes }));
  const event = { ...before, ...details };
  const invitedIds = event.attendeeIds.filter((each) => !before.attendeeIds.includes(each));
  if (event.branchId && event.branchId !== before.branchId) {
    requireOpenBranch(context, event.branchId);
  }
  for (const each of invitedIds) requireActiveColleague(context, each, 'attendeeIds');

  context.db
    .update(events)
    .set({ ...details, searchText: toSearchText(event.title) })
    .where(eq(events.id, id))
    .run();
  notify(context, invitedToEvent(context, event, invitedIds));
  notify(context, takenOffEvent(context, before, event));
  if (event.start !== before.start || event.end !== before.end) {
    notify(context, eventMoved(context, before, event));
  }
  return event;
}

export function deleteEvent(context: Context, id: string): CalendarEvent {
  const event = { ...findEditable(context, id), deleted: true };
  context.db.update(events).set({ deleted: true }).where(eq(events.id, id)).run();
  notify(context, eventDeleted(context, event));
  return event;
}

function findEditable(context: Context, id: string): CalendarEvent {
  const event = getEvent(context, id);
  requirePermission(context, (actor) => canEditEvent(actor, event));
  if (event.deleted) throw new Refusal('eventDeleted');
  return event;
}

function detailsOf(input: EventInput): Omit<CalendarEvent, 'id' | 'deleted' | 'createdBy'> {
  return {
    title: input.title,
    start: new Date(input.start).toISOString(),
    end: new Date(input.end).toISOString(),
    branchId: input.branchId ?? null,
    attendeeIds: [...new Set(input.attendeeIds)],
    reminderMin: input.reminderMin ?? null,
  };
}
