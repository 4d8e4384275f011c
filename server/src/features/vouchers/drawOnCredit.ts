import { allocateOldestFirst } from '@mizan/domain/allocation';
import type { VoucherSummary } from '@mizan/domain/api/vouchers';
import { sumOf } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, sql } from 'drizzle-orm';
import { allocate } from '../../books/allocations';
import { findOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { openItems, type OpenItemRow } from '../../db/schema/parties';
import { inScope } from '../../db/scope';

/** A refund only pays credit back, so whatever of it is not linked takes the oldest credit. */
export function drawOnCredit(context: Context, refund: VoucherSummary): void {
  const unlinked = findOpenItem(context, refund.id).remaining;
  if (unlinked === 0) return;

  const allocations = allocateOldestFirst(unlinked, creditsOf(context, refund.partyId));
  if (sumOf(allocations, ({ amount }) => amount) < unlinked) {
    throw new Refusal('exceedsCredit', { amount: 'exceedsCredit' });
  }
  for (const allocation of allocations) allocate(context, refund.id, allocation, refund.date);
}

function creditsOf(context: Context, partyId: string): OpenItemRow[] {
  // Worded as the index of unsettled items is, or SQLite would not use it.
  const isUnsettled = sql`${openItems.remaining} <> 0`;
  return context.db
    .select()
    .from(openItems)
    .where(and(inScope(context, openItems), eq(openItems.partyId, partyId), isUnsettled))
    .all()
    .filter(({ remaining }) => remaining < 0);
}
