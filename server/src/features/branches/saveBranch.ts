import type { Branch, BranchInput } from '@mizan/domain/api/branches';
import { limits } from '@mizan/domain/limits';
import { canManageBranches } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { branches } from '../../db/schema/companies';
import { requireBranch, requirePermission } from '../../db/scope';
import { branchFields, listCompanyBranches } from './queries';

export function addBranch(context: Context, { id = newId(), name }: BranchInput): Branch {
  requirePermission(context, canManageBranches);
  if (listCompanyBranches(context).length >= limits.branches) throw new Refusal('tooManyBranches');
  return context.db
    .insert(branches)
    .values({ id, name, companyId: context.company.id })
    .returning(branchFields)
    .get();
}

export function changeBranch(
  context: Context,
  changes: Partial<Omit<Branch, 'id'>>,
  id: string,
): Branch {
  requirePermission(context, canManageBranches);
  requireBranch(context, id);
  return context.db
    .update(branches)
    .set(changes)
    .where(eq(branches.id, id))
    .returning(branchFields)
    .get();
}
