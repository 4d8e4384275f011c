import type { UnreadCount } from '@mizan/domain/api/notifications';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { notifications } from '../../db/schema/activity';
import { countUnread, isOwnNotification } from './queries';

export function markRead(context: Context, id: string): UnreadCount {
  const { changes } = context.db
    .update(notifications)
    .set({ read: true })
    .where(and(isOwnNotification(context), eq(notifications.id, id)))
    .run();
  if (changes === 0) throw new Refusal('notFound');
  return countUnread(context);
}
