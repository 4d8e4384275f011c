import type { OpenItem } from '@mizan/domain/api/openItems';
import type { AllocationInput, Settlement } from '@mizan/domain/api/vouchers';
import type { Day } from '@mizan/domain/days';
import { Refusal } from '@mizan/domain/refusals';
import { eq, ne, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared, preparedInsert } from '../db/prepared';
import { allocations, openItems } from '../db/schema/parties';
import { sum } from '../db/sql';
import { findOpenItem, setRemaining } from './openItems';

const insertAllocation = preparedInsert(allocations);

/** Sets part of one record against another of the same party: a credit and a debt, either way round. */
export function allocate(
  context: Context,
  sourceId: string,
  { documentId, amount }: AllocationInput,
  day: Day,
): void {
  const source = findOpenItem(context, sourceId);
  const target = findOpenItem(context, documentId);
  const areOpposite = Math.sign(source.amount) !== Math.sign(target.amount);
  if (source.partyId !== target.partyId || !areOpposite) throw new Refusal('cannotSettle');
  if (amount > Math.abs(target.remaining))
    throw new Refusal('exceedsOutstanding', { amount: 'exceedsOutstanding' });
  if (amount > Math.abs(source.remaining)) throw new Refusal('allocationsExceedAmount');

  if (source.amount > 0) recordAllocation(context, source, target, amount, day);
  else recordAllocation(context, target, source, amount, day);
}

function recordAllocation(
  context: Context,
  debt: OpenItem,
  credit: OpenItem,
  amount: number,
  day: Day,
): void {
  // Never before either side exists, so that aging as of any day adds up.
  const date = [debt.date, credit.date].reduce(
    (latest, each) => (each > latest ? each : latest),
    day,
  );
  insertAllocation(context.db, {
    companyId: context.company.id,
    debtId: debt.id,
    creditId: credit.id,
    amount,
    date,
  });
  setRemaining(context, debt, debt.remaining - amount);
  setRemaining(context, credit, credit.remaining + amount);
}

const otherSide = sql`iif(${allocations.debtId} = ${param('id')}, ${allocations.creditId}, ${allocations.debtId})`;

const settlementsOfItem = prepared((db) =>
  db
    .select({
      documentId: openItems.id,
      kind: openItems.kind,
      number: openItems.number,
      date: openItems.date,
      amount: sum(allocations.amount),
    })
    .from(allocations)
    .innerJoin(openItems, eq(openItems.id, otherSide))
    .where(or(eq(allocations.debtId, param('id')), eq(allocations.creditId, param('id'))))
    .groupBy(openItems.seq)
    .having(ne(sum(allocations.amount), 0)),
);

/** What stands allocated to or from a record that the caller has already found. */
export function settlementsOf(context: Context, record: { id: string }): Settlement[] {
  return settlementsOfItem(context.db).all({ id: record.id });
}
