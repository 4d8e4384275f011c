import type { UnreadCount } from '@mizan/domain/api/notifications';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { notifications } from '../../db/schema/activity';
import { countUnread, isOwnNotification, isUnread } from './queries';

export function markRead(context: Context, id: string): UnreadCount {
  const { changes } = context.db
    .update(notifications)
    .set({ read: true })
    .where(and(isOwnNotification(context), eq(notifications.id, id)))
    .run();
  if (changes === 0) throw new Refusal('notFound');
  return countUnread(context);
}

export function markAllRead(context: Context): UnreadCount {
  context.db
    .update(notifications)
    .set({ read: true })
    .where(and(isOwnNotification(context), isUnread))
    .run();
  return countUnread(context);
}
