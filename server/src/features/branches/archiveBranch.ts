import type { Branch } from '@mizan/domain/api/branches';
import { canManageBranches } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { stockLevels } from '../../db/schema/products';
import { websiteConnections } from '../../db/schema/websiteConnections';
import { requireBranch, requirePermission } from '../../db/scope';
import { listCompanyBranches } from './queries';
import { changeBranch } from './saveBranch';

export function archiveBranch(context: Context, id: string): Branch {
  requirePermission(context, canManageBranches);
  requireBranch(context, id);
  const others = listCompanyBranches(context).filter((branch) => branch.id !== id);
  if (others.every((branch) => branch.archived)) throw new Refusal('lastBranch');
  if (holdsStock(context, id)) throw new Refusal('branchHoldsStock');
  if (hasWebsite(context, id)) throw new Refusal('branchHasWebsite');

  return changeBranch(context, { archived: true }, id);
}

export function restoreBranch(context: Context, id: string): Branch {
  return changeBranch(context, { archived: false }, id);
}

// Stock below zero counts too: nobody could mend it in an archived branch.
function holdsStock({ db }: Context, id: string): boolean {
  const level = db
    .select()
    .from(stockLevels)
    .where(and(eq(stockLevels.branchId, id), ne(stockLevels.qty, 0)))
    .get();
  return level !== undefined;
}

// Its orders would go on arriving where nobody can invoice them.
function hasWebsite({ db, company }: Context, id: string): boolean {
  const { companyId, branchId, removed } = websiteConnections;
  const isConnected = and(eq(companyId, company.id), eq(branchId, id), eq(removed, false));
  return db.select().from(websiteConnections).where(isConnected).get() !== undefined;
}
