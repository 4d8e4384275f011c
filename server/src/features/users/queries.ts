import type { Profile } from '@mizan/domain/api/auth';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import type { User } from '@mizan/domain/api/users';
import { isFoundBy } from '@mizan/domain/arabicText';
import { canManageUsers } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { singlePage } from '../../db/paging';
import { users } from '../../db/schema/companies';
import { inScope, requireInScope, requirePermission } from '../../db/scope';
import { listCompanyBranches } from '../branches/queries';

export function getProfile(context: Context): Profile {
  const { replicaEpoch, ...company } = context.company;
  return { user: context.actor, company, branches: listCompanyBranches(context) };
}

export function listUsers(context: Context, { search }: ListQuery): Page<User> {
  requirePermission(context, canManageUsers);
  const all = context.db.select().from(users).where(inScope(context, users)).all();
  return singlePage(all.filter((user) => isFoundBy(search, user.displayName, user.email)));
}

export function getUser(context: Context, id: string): User {
  requirePermission(context, canManageUsers);
  return findUser(context, id);
}

export function findUser(context: Context, id: string): User {
  return requireInScope(context, context.db.select().from(users).where(eq(users.id, id)).get());
}

/** Looks in every company, since an email is active in only one. */
export function findActiveUser(db: Database, email: string): User | undefined {
  return db
    .select()
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true)))
    .get();
}

export function requireFreeEmail(db: Database, email: string): void {
  if (findActiveUser(db, email)) throw new Refusal('emailTaken', { email: 'emailTaken' });
}
