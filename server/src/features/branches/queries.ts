import type { Branch } from '@mizan/domain/api/branches';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { isFoundBy } from '@mizan/domain/arabicText';
import { canUseBranch } from '@mizan/domain/permissions';
import type { Context } from '../../context';
import { singlePage } from '../../db/paging';
import { branches } from '../../db/schema/companies';
import { inScope } from '../../db/scope';

export const branchFields = { id: branches.id, name: branches.name, archived: branches.archived };

export function listCompanyBranches(context: Context): Branch[] {
  return context.db.select(branchFields).from(branches).where(inScope(context, branches)).all();
}

export function listOwnBranches(context: Context, { search }: ListQuery): Page<Branch> {
  const own = listCompanyBranches(context).filter(({ id }) => canUseBranch(context.actor, id));
  return singlePage(own.filter(({ name }) => isFoundBy(search, name)));
}
