import type { Notification, UnreadCount } from '@mizan/domain/api/notifications';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { notifications } from '../../db/schema/activity';
import { matchesSearch } from '../../db/sql';

type NotificationRow = typeof notifications.$inferSelect;

const MOST_COUNTED = 100;

// Spelled as the index on unread rows spells it, so that SQLite uses that index.
export const isUnread = sql`${notifications.read} = 0`;
const isUnreadOfUser = and(eq(notifications.userId, param('userId')), isUnread);

const someUnread = prepared((db) =>
  db
    .select({ seq: notifications.seq })
    .from(notifications)
    .where(isUnreadOfUser)
    .limit(MOST_COUNTED),
);
const newestUnread = prepared((db) =>
  db
    .select()
    .from(notifications)
    .where(and(isUnreadOfUser, gt(notifications.seq, param('after'))))
    .orderBy(desc(notifications.seq))
    .limit(param('limit')),
);
export function isOwnNotification(context: Context): SQL {
  return eq(notifications.userId, context.actor.id);
}

export function toNotification({
  seq,
  userId,
  searchText,
  ...notification
}: NotificationRow): Notification {
  return notification;
}

export function listNotifications(context: Context, query: ListQuery): Page<Notification> {
  const paging = pageBy(notifications, 'at', 'desc', query);
  const rows = context.db
    .select()
    .from(notifications)
    .where(
      and(
        isOwnNotification(context),
        matchesSearch(notifications.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toNotification);
}

export function countUnread({ db, actor }: Context): UnreadCount {
  return { unread: someUnread(db).all({ userId: actor.id }).length };
}

/** The user has nothing unread past this. The table's own end would tell of other companies. */
export function currentPosition(context: Context): number {
  return listUnreadAfter(context, 0, 1)[0]?.seq ?? 0;
}

/** The newest unread notifications past a position, in the order that they were written. */
export function listUnreadAfter(
  { db, actor }: Context,
  after: number,
  limit: number,
): NotificationRow[] {
  return newestUnread(db).all({ userId: actor.id, after, limit }).reverse();
}
