import type { Notice } from '@mizan/domain/api/notifications';
import { toSearchText } from '@mizan/domain/arabicText';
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
  const searchText = toSearchText(notice.title, notice.body);
  for (const userId of new Set(to)) {
    const notification = { ...notice, id: newId(), read: false, at: context.now.toISOString() };
    const seq = insertNotification(context.db, { ...notification, userId, searchText });
    context.afterCommit.push(({ streams }) => streams.deliver(userId, notification, seq));
  }
}
