import type { EventReminder } from '@mizan/domain/api/events';
import { shiftMinutes } from '@mizan/domain/calendar';
import { limits } from '@mizan/domain/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { events } from '../../db/schema/events';
import { eventIsNear } from './notices';
import { isAttendedBy } from './queries';

// A phone may show a reminder late. Dropping it from the set on time would cancel it unseen.
const GRACE_MINUTES = 60;

const remindAt = sql<string>`strftime('%Y-%m-%dT%H:%M:%fZ', ${events.start}, -${events.reminderMin} || ' minutes')`;

const nextReminders = prepared((db) =>
  db
    .select({ id: events.id, title: events.title, start: events.start, at: remindAt })
    .from(events)
    .where(
      and(
        eq(events.companyId, param('companyId')),
        gt(events.start, param('since')),
        eq(events.deleted, false),
        isAttendedBy(param('userId')),
        gt(remindAt, param('since')),
      ),
    )
    .orderBy(remindAt)
    .limit(limits.eventReminders),
);

/** All that the actor's phone should have scheduled, soonest first. */
export function listReminders(context: Context): EventReminder[] {
  const { db, company, actor, now } = context;
  const since = shiftMinutes(now.toISOString(), -GRACE_MINUTES);
  return nextReminders(db)
    .all({ companyId: company.id, userId: actor.id, since })
    .map((event) => ({ ...eventIsNear(context, event), id: event.id, at: event.at }));
}
