import type { Branch, BranchInput } from '@mizan/domain/api/branches';
import { canManageBranches } from '@mizan/domain/permissions';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { branches } from '../../db/schema/companies';
import { requireBranch, requirePermission } from '../../db/scope';
import { branchFields } from './queries';

export function addBranch(context: Context, { id = newId(), name }: BranchInput): Branch {
  requirePermission(context, canManageBranches);
  return context.db
    .insert(branches)
    .values({ id, name, companyId: context.company.id })
    .returning(branchFields)
    .get();
}

export function renameBranch(context: Context, { name }: BranchInput, id: string): Branch {
  requirePermission(context, canManageBranches);
  requireBranch(context, id);
  return context.db
    .update(branches)
    .set({ name })
    .where(eq(branches.id, id))
    .returning(branchFields)
    .get();
}
