import { createHash } from 'node:crypto';
import type { Changes, ChangesQuery } from '@mizan/domain/api/changes';
import type { Context } from '../../context';
import { listReminders } from '../events/reminders';
import { currentPosition, listUnreadAfter, toNotification } from '../notifications/queries';
import { getProfile } from '../users/queries';
import { endOfHistory, PAGE_SIZE, readFeed } from './changeFeed';
import { loadChanged } from './loadChanged';

// About as many as a phone's tray keeps. The feed has the rest.
const MOST_PUSHED = 50;

// The user's view, a position in the change feed, one among the notifications, and where the
// settled history ended when the replica was begun.
const CURSOR = /^(\w+)\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/;

export function pullChanges(context: Context, { cursor = '' }: ChangesQuery): Changes {
  const view = fingerprintView(context);
  const [, cursorView, cursorSeq, notifiedSeq, begunSeq] = CURSOR.exec(cursor) ?? [];
  const after = cursorView === view ? Number(cursorSeq) : 0;
  const begunAt = cursorView === view ? Number(begunSeq) : endOfHistory(context);

  const rows = readFeed(context, after, begunAt);
  // A phone that has just signed in is not alerted to what came before.
  const unseen = notifiedSeq ? listUnreadAfter(context, Number(notifiedSeq), MOST_PUSHED) : [];

  return {
    ...loadChanged(context, rows),
    notifications: unseen.map(toNotification),
    reset: cursor !== '' && cursorView !== view,
    profile: getProfile(context),
    reminders: listReminders(context),
    cursor: `${view}.${rows.at(-1)?.seq ?? after}.${currentPosition(context)}.${begunAt}`,
    hasMore: rows.length === PAGE_SIZE,
  };
}

/** Everything that decides what this user's replica holds. */
function fingerprintView({ company, actor }: Context): string {
  const view = JSON.stringify([company.replicaEpoch, actor.id, actor.role, actor.branchIds]);
  return createHash('sha256').update(view).digest('hex').slice(0, 16);
}
