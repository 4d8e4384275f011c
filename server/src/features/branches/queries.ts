import type { Branch } from '@mizan/domain/api/branches';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { isFoundBy } from '@mizan/domain/arabicText';
import { canUseBranch } from '@mizan/domain/permissions';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { singlePage } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { branches } from '../../db/schema/companies';

export const branchFields = { id: branches.id, name: branches.name, archived: branches.archived };

const branchesOfCompany = prepared((db) =>
  db
    .select(branchFields)
    .from(branches)
    .where(eq(branches.companyId, param('companyId'))),
);

export function listCompanyBranches({ db, company }: Context): Branch[] {
  return branchesOfCompany(db).all({ companyId: company.id });
}

export function listOwnBranches(context: Context, { search }: ListQuery): Page<Branch> {
  const own = listCompanyBranches(context).filter(({ id }) => canUseBranch(context.actor, id));
  return singlePage(own.filter(({ name }) => isFoundBy(search, name)));
}
