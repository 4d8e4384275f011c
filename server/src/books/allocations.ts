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
  if (amount > Math.abs(target.remaining)) {
    throw new Refusal('exceedsOutstanding', { amount: 'exceedsOutstanding' });
  }
  if (amount > Math.abs(source.remaining)) throw new Refusal('allocationsExceedAmount');

  recordAllocation(context, source, target, amount, day);
}

/** Checks nothing, so it is for the books' own corrections. A negative amount undoes. */
export function recordAllocation(
  context: Context,
  first: OpenItem,
  second: OpenItem,
  amount: number,
  day: Day,
): void {
  const [debt, credit] = first.amount > 0 ? [first, second] : [second, first];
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
    openSince: debt.date < credit.date ? debt.date : credit.date,
  });
  setRemaining(context, debt, debt.remaining - amount);
  setRemaining(context, credit, credit.remaining + amount);
}

const otherSide = sql`iif(${allocations.debtId} = ${param('id')}, ${allocations.creditId}, ${allocations.debtId})`;

const allocationsOfItem = prepared((db) =>
  db
    .select({
      other: openItems,
      amount: sum(allocations.amount),
      lastDate: sql<Day>`max(${allocations.date})`,
    })
    .from(allocations)
    .innerJoin(openItems, eq(openItems.id, otherSide))
    .where(or(eq(allocations.debtId, param('id')), eq(allocations.creditId, param('id'))))
    .groupBy(openItems.seq)
    .having(ne(sum(allocations.amount), 0)),
);

export interface StandingAllocation {
  other: OpenItem;
  amount: number;
  lastDate: Day;
}

/** What stands allocated to or from a record that the caller has already found. */
export function allocationsOf(context: Context, record: { id: string }): StandingAllocation[] {
  return allocationsOfItem(context.db).all({ id: record.id });
}

export function settlementsOf(context: Context, record: { id: string }): Settlement[] {
  return allocationsOf(context, record).map(({ other: { id, kind, number, date }, amount }) => ({
    documentId: id,
    kind,
    number,
    date,
    amount,
  }));
}
