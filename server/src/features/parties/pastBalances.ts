import { shiftDay, type Day, type Period } from '@mizan/domain/days';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { openItems, partyTotals, type OpenItemRow } from '../../db/schema/parties';
import { inScopeOfParams, scopeParams } from '../../db/scope';
import { periodParams, sum, withinParams } from '../../db/sql';

interface Movement {
  added: number;
  deducted: number;
}

const sumOverDays = prepared((db) =>
  db
    .select({ added: sum(partyTotals.added), deducted: sum(partyTotals.deducted) })
    .from(partyTotals)
    .where(
      and(
        eq(partyTotals.partyId, param('partyId')),
        inScopeOfParams(partyTotals),
        withinParams(partyTotals.date),
      ),
    ),
);

const sumOfSameDay = (compare: typeof lt) =>
  prepared((db) =>
    db
      .select({ amount: sum(openItems.amount) })
      .from(openItems)
      .where(
        and(
          inScopeOfParams(openItems),
          eq(openItems.partyId, param('partyId')),
          eq(openItems.date, param('date')),
          compare(openItems.seq, param('seq')),
        ),
      ),
  );
const earlierThatDay = sumOfSameDay(lt);
const laterThatDay = sumOfSameDay(gt);

function readMovement(
  { db }: Context,
  partyId: string,
  period: Partial<Period>,
  scope: ReturnType<typeof scopeParams>,
): Movement {
  return (
    sumOverDays(db).get({ partyId, ...scope, ...periodParams(period) }) ?? { added: 0, deducted: 0 }
  );
}

/** In the chosen branch or all of the actor's, as are the balances below. */
export function movementOf(
  context: Context,
  partyId: string,
  period: Partial<Period>,
  branchId: string | undefined,
): Movement {
  return readMovement(context, partyId, period, scopeParams(context, branchId));
}

export function movedInAnyBranchAfter(context: Context, partyId: string, day: Day): number {
  const everyBranch = { companyId: context.company.id, branchIds: null };
  const { added, deducted } = readMovement(
    context,
    partyId,
    { from: shiftDay(day, 1) },
    everyBranch,
  );
  return added - deducted;
}

export function balanceAtEndOf(
  context: Context,
  partyId: string,
  day: Day,
  branchId: string | undefined,
): number {
  const { added, deducted } = movementOf(context, partyId, { to: day }, branchId);
  return added - deducted;
}

export function balanceBefore(
  context: Context,
  { partyId, date, seq }: OpenItemRow,
  branchId: string | undefined,
): number {
  const earlier = earlierThatDay(context.db).get({
    partyId,
    date,
    seq,
    ...scopeParams(context, branchId),
  });
  return balanceAtEndOf(context, partyId, shiftDay(date, -1), branchId) + (earlier?.amount ?? 0);
}

export function balanceAfter(
  context: Context,
  { partyId, date, seq }: OpenItemRow,
  branchId: string | undefined,
): number {
  const later = laterThatDay(context.db).get({
    partyId,
    date,
    seq,
    ...scopeParams(context, branchId),
  });
  return balanceAtEndOf(context, partyId, date, branchId) - (later?.amount ?? 0);
}
