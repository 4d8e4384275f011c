import type { Invitation, User } from '@mizan/domain/api/users';
import { canManageUsers } from '@mizan/domain/permissions';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { users } from '../../db/schema/companies';
import { requireBranch, requirePermission } from '../../db/scope';
import { requireFreeEmail } from './queries';

/** The invited person lands in the company when they next sign in with that email. */
export function inviteUser(context: Context, input: Invitation): User {
  const { db, company } = context;
  const email = input.email.toLowerCase();
  requirePermission(context, canManageUsers);
  for (const branchId of input.branchIds) requireBranch(context, branchId);
  requireFreeEmail(db, email);

  return db
    .insert(users)
    .values({ ...input, id: input.id ?? newId(), companyId: company.id, email, active: true })
    .returning()
    .get();
}
