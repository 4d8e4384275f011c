import type { Notice } from '@mizan/domain/api/notifications';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { preparedInsert } from '../db/prepared';
import { notifications } from '../db/schema/activity';

/** Who is told of one event, and in what words. Each feature's `notices.ts` makes these. */
export interface AddressedNotice extends Notice {
  to: string[];
}

const insertNotification = preparedInsert(notifications);

export function notify(context: Context, { to, ...notice }: AddressedNotice): void {
  for (const userId of new Set(to)) {
    const notification = { ...notice, id: newId(), read: false, at: context.now.toISOString() };
    const seq = insertNotification(context.db, { ...notification, userId });
    context.afterCommit.push(({ streams }) => streams.deliver(userId, notification, seq));
  }
}
