import type { User, UserChanges } from '@mizan/domain/api/users';
import { canManageUsers } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/companies';
import { sessions } from '../../db/schema/signIn';
import { requireBranch, requirePermission } from '../../db/scope';
import { findUser, requireFreeEmail } from './queries';

export function changeUser(context: Context, changes: UserChanges, id: string): User {
  requirePermission(context, canManageUsers);
  const before = findUser(context, id);
  const user: User = { ...before, ...changes };
  if (before.role === 'owner' && (user.role !== 'owner' || !user.active)) {
    throw new Refusal('ownerIsFixed');
  }
  if (user.active && !before.active) requireFreeEmail(context.db, user.email);
  for (const branchId of user.branchIds) requireBranch(context, branchId);

  context.db
    .update(users)
    .set({ ...changes, active: user.active })
    .where(eq(users.id, id))
    .run();
  if (!user.active) signOutEverywhere(context, id);
  return user;
}

function signOutEverywhere(context: Context, userId: string): void {
  context.db.delete(sessions).where(eq(sessions.userId, userId)).run();
  context.afterCommit.push(({ streams }) =>
    streams.signOutWhere((stream) => stream.userId === userId),
  );
}
