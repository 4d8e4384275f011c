import type { Page } from '@mizan/domain/api/paging';
import type { SignedInPhone, User } from '@mizan/domain/api/users';
import { Refusal } from '@mizan/domain/refusals';
import { subSeconds } from 'date-fns/subSeconds';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { singlePage } from '../../db/paging';
import { sessions } from '../../db/schema/signIn';
import { LIFETIME_SECONDS } from '../../http/tokens';
import { getUser } from './queries';

export function listPhones(context: Context, userId: string): Page<SignedInPhone> {
  return singlePage(phonesOf(context, getUser(context, userId).id));
}

export function phonesOf(context: Context, userId: string): SignedInPhone[] {
  const expiredBefore = subSeconds(context.now, LIFETIME_SECONDS).toISOString();
  const { id, deviceName, createdAt, lastSyncAt } = sessions;
  const rows = context.db
    .select({ id, deviceName, createdAt, lastSyncAt })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(createdAt, expiredBefore)))
    .orderBy(desc(lastSyncAt))
    .all();
  return rows.map((row) => ({ ...row, isCurrent: row.id === context.sessionId }));
}

/** Answers with the user whose phone it was. */
export function signOutPhone(context: Context, id: string): User {
  const session = context.db.select().from(sessions).where(eq(sessions.id, id)).get();
  if (!session?.userId) throw new Refusal('notFound');
  const user = getUser(context, session.userId);

  context.db.delete(sessions).where(eq(sessions.id, id)).run();
  context.afterCommit.push(({ streams }) =>
    streams.signOutWhere((stream) => stream.sessionId === id),
  );
  return user;
}
