import type { Colleague } from '@mizan/domain/api/colleagues';
import { isFoundBy } from '@mizan/domain/arabicText';
import { canSeeEveryonesRecords, canSupervise } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, inArray } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { users } from '../../db/schema/companies';
import { inScope } from '../../db/scope';
import type { Condition } from '../../db/sql';
import { findUser } from '../users/queries';

const usersOfCompany = prepared((db) => {
  const { id, displayName, role, branchIds, isSupportAgent, active } = users;
  return db
    .select({ id, displayName, role, branchIds, isSupportAgent, active })
    .from(users)
    .where(eq(users.companyId, param('companyId')))
    .orderBy(displayName);
});

/** Deactivated users too, since old records still name them. */
export function listColleagues({ db, company }: Context, search?: string): Colleague[] {
  return usersOfCompany(db)
    .all({ companyId: company.id })
    .filter((colleague) => !search || isFoundBy(search, colleague.displayName));
}

/** The actor, and everyone whom they supervise. */
export function selfAndSupervised(context: Context): string[] {
  const supervised = listColleagues(context).filter((each) => canSupervise(context.actor, each));
  return [context.actor, ...supervised].map(({ id }) => id);
}

/** A record about one person is seen only by them and by whoever supervises them. */
export function inPersonalScope(
  context: Context,
  table: { companyId: SQLiteColumn; userId: SQLiteColumn },
): Condition {
  if (canSeeEveryonesRecords(context.actor)) return inScope(context, table);
  return and(inScope(context, table), inArray(table.userId, selfAndSupervised(context)));
}

export function matchesColleague(
  context: Context,
  userId: SQLiteColumn,
  search: string | undefined,
): Condition {
  if (!search) return undefined;
  const foundIds = listColleagues(context, search).map(({ id }) => id);
  return inArray(userId, foundIds);
}

/** `field` is where the request named them. */
export function requireActiveColleague(context: Context, id: string, field: string): void {
  if (!findUser(context, id).active) {
    throw new Refusal('colleagueInactive', { [field]: 'colleagueInactive' });
  }
}

export function requireSupervised(context: Context, id: string): Colleague {
  const person = findUser(context, id);
  if (!canSupervise(context.actor, person)) throw new Refusal('notYourStaff');
  return person;
}
