import { canSeeAllBranches, canUseBranch, type Member } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../context';
import { param, prepared } from './prepared';
import { branches } from './schema/companies';
import type { Condition } from './sql';

// Who sees which rows. Lists go through `inScope`, and single records through `requireInScope`.

interface ScopedTable {
  companyId: SQLiteColumn;
  branchId?: SQLiteColumn;
}

interface ScopedRow {
  companyId: string;
  branchId?: string | null;
}

/** The actor's company and, where the table has branches, the chosen one or all of the actor's. */
export function inScope(context: Context, table: ScopedTable, chosenBranchId?: string): Condition {
  const inCompany = eq(table.companyId, context.company.id);
  if (!table.branchId) return inCompany;
  const branchIds = branchesInScope(context, chosenBranchId);
  return and(inCompany, branchIds && inArray(table.branchId, branchIds));
}

/** `inScope` for a prepared statement, which is then run with `scopeParams`. */
export function inScopeOfParams({ companyId, branchId }: Required<ScopedTable>): Condition {
  const branchIds = param('branchIds');
  return and(
    eq(companyId, param('companyId')),
    sql`(${branchIds} is null or instr(${branchIds}, ${branchId}) > 0)`,
  );
}

export function scopeParams(
  context: Context,
  chosenBranchId?: string,
): { companyId: string; branchIds: string | null } {
  const branchIds = branchesInScope(context, chosenBranchId)?.join() ?? null;
  return { companyId: context.company.id, branchIds };
}

/** Undefined stands for every branch. */
export function branchesInScope(context: Context, chosenBranchId?: string): string[] | undefined {
  if (chosenBranchId) return [requireBranch(context, chosenBranchId).id];
  return canSeeAllBranches(context.actor) ? undefined : context.actor.branchIds;
}

export function requireInScope<Row extends ScopedRow>(context: Context, row: Row | undefined): Row {
  if (row?.companyId !== context.company.id) throw new Refusal('notFound');
  if (row.branchId && !canUseBranch(context.actor, row.branchId)) {
    throw new Refusal('notYourBranch');
  }
  return row;
}

export function requirePermission(context: Context, can: (member: Member) => boolean): void {
  if (!can(context.actor)) throw new Refusal('notAllowed');
}

type BranchRow = typeof branches.$inferSelect;
const branchById = prepared((db) =>
  db
    .select()
    .from(branches)
    .where(eq(branches.id, param('id'))),
);

/** Any branch of the company, whether or not the actor works there. */
export function requireCompanyBranch(context: Context, id: string): BranchRow {
  return requireInScope(context, branchById(context.db).get({ id }));
}

export function requireBranch(context: Context, id: string): BranchRow {
  const branch = requireCompanyBranch(context, id);
  if (!canUseBranch(context.actor, id)) throw new Refusal('notYourBranch');
  return branch;
}

export function requireOpenBranch(context: Context, id: string): void {
  if (requireBranch(context, id).archived) throw new Refusal('branchArchived');
}
