import type {
  CalendarEvent,
  CalendarMonth,
  CalendarQuery,
  EventQuery,
} from '@mizan/domain/api/events';
import type { Page } from '@mizan/domain/api/paging';
import { instantOf, periodOfEvent, shiftMinutes, weeksOfMonth } from '@mizan/domain/calendar';
import { shiftDay } from '@mizan/domain/days';
import { limits } from '@mizan/domain/limits';
import { isWithin } from '@mizan/domain/periods';
import { and, asc, eq, gt, gte, isNull, lt, or, sql, type Placeholder } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy, pageThrough } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { events } from '../../db/schema/events';
import { scopeParams } from '../../db/scope';
import { matchesSearch, type Condition } from '../../db/sql';
import { holds, requireVisible } from '../../db/visibility';

const END_OF_TIME = '9999';

// A query with either of these is run with `paramsOf`.
const isVisible = or(isShownInBranches(param('branchIds')), isAttendedBy(param('userId')));
const isShown = and(
  eq(events.companyId, param('companyId')),
  eq(events.deleted, false),
  isVisible,
  isShownInBranches(param('chosenBranchId')),
  gte(events.start, param('earliestStart')),
  lt(events.start, param('until')),
  gt(events.end, param('since')),
);

export function getEvent(context: Context, id: string): CalendarEvent {
  const found = context.db
    .select({ row: events, isVisible: holds(isVisible) })
    .from(events)
    .where(eq(events.id, id))
    .get(paramsOf(context));
  return toEvent(requireVisible(context, found));
}

export function listEvents(context: Context, query: EventQuery): Page<CalendarEvent> {
  const paging = pageBy(events, 'start', 'asc', query);
  const rows = context.db
    .select()
    .from(events)
    .where(and(isShown, matchesSearch(events.searchText, query.search), paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all(paramsOf(context, query));
  return paging.toPage(rows, toEvent);
}

const firstThree = {
  afterCursor: undefined,
  order: [asc(events.start), asc(events.seq)],
  limit: 3,
};
const nextEvents = prepared((db) =>
  db
    .select()
    .from(events)
    .where(pageThrough(events, 'events_time', isShown, firstThree))
    .orderBy(...firstThree.order),
);

/** The next three that have not ended. */
export function listNextEvents(context: Context, branchId?: string): CalendarEvent[] {
  return nextEvents(context.db).all(paramsOf(context, { branchId })).map(toEvent);
}

export function getCalendarMonth(context: Context, { monthOf }: CalendarQuery): CalendarMonth {
  const days = weeksOfMonth(monthOf).flat();
  const shown = { from: days[0], to: days.at(-1) };
  const periods = context.db
    .select({ start: events.start, end: events.end })
    .from(events)
    .where(isShown)
    .all(paramsOf(context, shown))
    .map((event) => periodOfEvent(event, context.company.timeZone));

  const eventCounts: CalendarMonth['eventCounts'] = {};
  for (const day of days) {
    const count = periods.filter((period) => isWithin(day, period)).length;
    if (count > 0) eventCounts[day] = count;
  }
  return { eventCounts };
}

/** Takes the branches' ids as one text, or null for every branch. */
function isShownInBranches(branchIds: Placeholder): Condition {
  return or(
    isNull(branchIds),
    isNull(events.branchId),
    sql`instr(${branchIds}, ${events.branchId}) > 0`,
  );
}

export function isAttendedBy(userId: string | Placeholder): Condition {
  return sql`${userId} in (select value from json_each(${events.attendeeIds}))`;
}

function paramsOf(
  context: Context,
  { branchId, from, to }: EventQuery = {},
): Record<string, string | null> {
  const { company, actor, now } = context;
  const since = from ? instantOf(from, '00:00', company.timeZone) : now.toISOString();
  return {
    ...scopeParams(context),
    userId: actor.id,
    chosenBranchId: branchId ?? null,
    since,
    // No event is longer than the limit, so older ones need not be read.
    earliestStart: shiftMinutes(since, -limits.eventMinutes),
    until: to ? instantOf(shiftDay(to, 1), '00:00', company.timeZone) : END_OF_TIME,
  };
}

function toEvent({
  seq,
  companyId,
  searchText,
  ...event
}: typeof events.$inferSelect): CalendarEvent {
  return event;
}
