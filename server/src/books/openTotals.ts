import type { OpenItem } from '@mizan/domain/api/openItems';
import type { PartyKind } from '@mizan/domain/api/parties';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { openTotals } from '../db/schema/journal';
import { parties } from '../db/schema/parties';
import { inScope } from '../db/scope';

const addToBranch = prepared((db) =>
  db
    .insert(openTotals)
    .values({
      companyId: param('companyId'),
      branchId: param('branchId'),
      partyKind: sql`(select kind from ${parties} where id = ${param('partyId')})`,
      remaining: param('change'),
    })
    .onConflictDoUpdate({
      target: [openTotals.companyId, openTotals.branchId, openTotals.partyKind],
      set: { remaining: sql`remaining + excluded.remaining` },
    }),
);

export function addToOpenTotal(
  { db, company }: Context,
  { branchId, partyId }: Pick<OpenItem, 'branchId' | 'partyId'>,
  change: number,
): void {
  addToBranch(db).run({ companyId: company.id, branchId, partyId, change });
}

/** What customers owe and suppliers are owed, within the actor's branches. */
export function readOpenTotals(context: Context, branchId?: string): Record<PartyKind, number> {
  const totals = { customer: 0, supplier: 0 };
  const rows = context.db
    .select()
    .from(openTotals)
    .where(inScope(context, openTotals, branchId))
    .all();
  for (const { partyKind, remaining } of rows) totals[partyKind] += remaining;
  return totals;
}
