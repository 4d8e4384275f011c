import type { Notification, UnreadCount } from '@mizan/domain/api/notifications';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { and, count, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { notifications } from '../../db/schema/activity';

export function isOwnNotification(context: Context): SQL {
  return eq(notifications.userId, context.actor.id);
}

export function listNotifications(context: Context, query: ListQuery): Page<Notification> {
  const paging = pageBy(notifications, 'at', 'desc', query);
  const rows = context.db
    .select()
    .from(notifications)
    .where(and(isOwnNotification(context), paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, userId, ...notification }) => notification);
}

export function countUnread(context: Context): UnreadCount {
  const row = context.db
    .select({ unread: count() })
    .from(notifications)
    .where(and(isOwnNotification(context), eq(notifications.read, false)))
    .get();
  return { unread: row?.unread ?? 0 };
}
