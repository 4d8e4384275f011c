import type { User } from '@mizan/domain/api/users';
import { canSupervise, type Member } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { users } from '../db/schema/companies';

const activeUsers = prepared((db) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.companyId, param('companyId')), eq(users.active, true))),
);

/** Everyone who could be notified. */
export function listTeam({ db, company }: Context): User[] {
  return activeUsers(db).all({ companyId: company.id });
}

export function managersOf(team: User[], branchIds: string[]): string[] {
  const worksThere = (user: User): boolean => user.branchIds.some((id) => branchIds.includes(id));
  return team.filter((user) => user.role === 'manager' && worksThere(user)).map(({ id }) => id);
}

/** The owner and, for staff, the managers of their branches. */
export function supervisorsOf(team: User[], person: Member): string[] {
  return team.filter((user) => canSupervise(user, person)).map(({ id }) => id);
}

/** A branch's managers and staff. */
export function employeesOf(team: User[], branchId: string): string[] {
  return team
    .filter((user) => user.role !== 'owner' && user.branchIds.includes(branchId))
    .map(({ id }) => id);
}

/** Where there is nobody to notify, the owner is. */
export function orOwner({ company }: Context, userIds: string[]): string[] {
  return userIds.length > 0 ? userIds : [company.ownerId];
}

/** Nobody needs telling of their own act. */
export function exceptActor({ actor }: Context, userIds: string[]): string[] {
  return userIds.filter((id) => id !== actor.id);
}
