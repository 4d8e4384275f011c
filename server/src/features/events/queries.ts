import type {
  CalendarEvent,
  CalendarMonth,
  CalendarQuery,
  EventQuery,
} from '@mizan/domain/api/events';
import type { Page } from '@mizan/domain/api/paging';
import { instantOf, periodOfEvent, shiftMinutes, weeksOfMonth } from '@mizan/domain/calendar';
import { shiftDay, type Period } from '@mizan/domain/days';
import { limits } from '@mizan/domain/limits';
import { isWithin } from '@mizan/domain/periods';
import { canSeeAllBranches } from '@mizan/domain/permissions';
import { and, eq, gt, gte, inArray, isNull, lt, or, sql, type Placeholder } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { events } from '../../db/schema/events';
import { matchesSearch, type Condition } from '../../db/sql';
import { holds, requireVisible } from '../../db/visibility';

export function getEvent(context: Context, id: string): CalendarEvent {
  const found = context.db
    .select({ row: events, isVisible: holds(visibleTo(context)) })
    .from(events)
    .where(eq(events.id, id))
    .get();
  return toEvent(requireVisible(context, found));
}

export function listEvents(context: Context, query: EventQuery): Page<CalendarEvent> {
  const paging = pageBy(events, 'start', 'asc', query);
  const rows = context.db
    .select()
    .from(events)
    .where(
      and(
        isOnCalendar(context),
        visibleTo(context),
        touches(context, query),
        query.branchId ? isFor([query.branchId]) : undefined,
        matchesSearch(events.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toEvent);
}

/** The next three that have not ended. */
export function listNextEvents(context: Context, branchId?: string): CalendarEvent[] {
  return listEvents(context, { branchId, limit: '3' }).items;
}

export function getCalendarMonth(context: Context, { monthOf }: CalendarQuery): CalendarMonth {
  const days = weeksOfMonth(monthOf).flat();
  const shown = { from: days[0], to: days.at(-1) };
  const periods = context.db
    .select({ start: events.start, end: events.end })
    .from(events)
    .where(and(isOnCalendar(context), visibleTo(context), touches(context, shown)))
    .all()
    .map((event) => periodOfEvent(event, context.company.timeZone));

  const eventCounts: CalendarMonth['eventCounts'] = {};
  for (const day of days) {
    const count = periods.filter((period) => isWithin(day, period)).length;
    if (count > 0) eventCounts[day] = count;
  }
  return { eventCounts };
}

function isOnCalendar({ company }: Context): Condition {
  return and(eq(events.companyId, company.id), eq(events.deleted, false));
}

function visibleTo(context: Context): Condition {
  if (canSeeAllBranches(context.actor)) return undefined;
  return or(isFor(context.actor.branchIds), isAttendedBy(context.actor.id));
}

function isFor(branchIds: string[]): Condition {
  return or(isNull(events.branchId), inArray(events.branchId, branchIds));
}

export function isAttendedBy(userId: string | Placeholder): Condition {
  return sql`${userId} in (select value from json_each(${events.attendeeIds}))`;
}

function touches({ company, now }: Context, { from, to }: Partial<Period>): Condition {
  const since = from ? instantOf(from, '00:00', company.timeZone) : now.toISOString();
  return and(
    // No event is longer than the limit, so older ones need not be read.
    gte(events.start, shiftMinutes(since, -limits.eventMinutes)),
    gt(events.end, since),
    to ? lt(events.start, instantOf(shiftDay(to, 1), '00:00', company.timeZone)) : undefined,
  );
}

function toEvent({
  seq,
  companyId,
  searchText,
  ...event
}: typeof events.$inferSelect): CalendarEvent {
  return event;
}
