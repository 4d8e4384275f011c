import type { CalendarEvent } from '@mizan/domain/api/events';
import type { Notice } from '@mizan/domain/api/notifications';
import { exceptActor } from '../../changes/audience';
import { momentText } from '../../changes/dateText';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function invitedToEvent(
  context: Context,
  event: CalendarEvent,
  invitedIds: string[],
): AddressedNotice {
  return {
    ...about(context, event),
    to: exceptActor(context, invitedIds),
    type: 'invitedToEvent',
    title: `دعوة إلى «${event.title}»`,
  };
}

/** Names the event as they knew it, since they may no longer see what it has become. */
export function takenOffEvent(
  context: Context,
  before: CalendarEvent,
  event: CalendarEvent,
): AddressedNotice {
  const takenOff = before.attendeeIds.filter((id) => !event.attendeeIds.includes(id));
  return {
    ...about(context, before),
    to: exceptActor(context, takenOff),
    type: 'takenOffEvent',
    title: `أُلغيت دعوتك إلى «${before.title}»`,
  };
}

/** Whoever is invited by the same change hears of the new time from their invitation. */
export function eventMoved(
  context: Context,
  before: CalendarEvent,
  event: CalendarEvent,
): AddressedNotice {
  const stillAttending = event.attendeeIds.filter((id) => before.attendeeIds.includes(id));
  return {
    ...about(context, event),
    to: exceptActor(context, stillAttending),
    type: 'eventMoved',
    title: `تغيّر موعد «${event.title}»`,
  };
}

export function eventDeleted(context: Context, event: CalendarEvent): AddressedNotice {
  return {
    ...about(context, event),
    to: exceptActor(context, event.attendeeIds),
    type: 'eventDeleted',
    title: `أُلغي موعد «${event.title}»`,
  };
}

/** Shown by each attendee's own phone, when its time comes. */
export function eventIsNear(
  context: Context,
  event: Pick<CalendarEvent, 'id' | 'title' | 'start'>,
): Notice {
  return { ...about(context, event), type: 'eventIsNear', title: `تذكير: ${event.title}` };
}

function about(
  { company }: Context,
  event: Pick<CalendarEvent, 'id' | 'start'>,
): Pick<AddressedNotice, 'body' | 'refType' | 'refId'> {
  return { body: momentText(event.start, company.timeZone), refType: 'event', refId: event.id };
}
