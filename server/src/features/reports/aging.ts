import { ageItems } from '@mizan/domain/aging';
import type { OpenItem } from '@mizan/domain/api/openItems';
import type { Aging, AgingQuery, PartyAging, PartyAgingQuery } from '@mizan/domain/api/reports';
import type { Day } from '@mizan/domain/days';
import { sumOf } from '@mizan/domain/money';
import { daysBetween } from '@mizan/domain/periods';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { toOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { allocations, openItems, parties } from '../../db/schema/parties';
import { inScope, requireInScope } from '../../db/scope';
import { sum, type Condition } from '../../db/sql';
import { findParty } from '../parties/queries';
import { pageRanked } from './ranking';

type Unsettled = Pick<OpenItem, 'partyId' | 'date' | 'dueDate' | 'remaining'> & { seq: number };
const { seq, partyId, date, dueDate, remaining } = openItems;

const itemBySeq = prepared((db) =>
  db
    .select()
    .from(openItems)
    .where(eq(seq, param('seq'))),
);

export function getAging(context: Context, query: AgingQuery): Aging {
  const { asOf = context.today, kind = 'customer', branchId } = query;
  const ofKind = context.db
    .select({ id: parties.id })
    .from(parties)
    .where(and(inScope(context, parties), eq(parties.kind, kind)));
  const items = itemsOpenOn(context, asOf, branchId, inArray(partyId, ofKind));

  const byParty = new Map<string, Unsettled[]>();
  for (const item of items) {
    const own = byParty.get(item.partyId) ?? [];
    own.push(item);
    byParty.set(item.partyId, own);
  }

  const rows = [...byParty].map(([id, own]) => ({ id, own }));
  const page = pageRanked(rows, ({ own }) => sumOf(own, (item) => item.remaining), query);
  return {
    ...page,
    items: page.items.map(({ id, own }) => {
      const { name, phone } = findParty(context, id);
      return { id, name, phone, ...ageItems(own, asOf) };
    }),
    totals: ageItems(items, asOf),
  };
}

export function getPartyAging(context: Context, query: PartyAgingQuery, id: string): PartyAging {
  const { asOf = context.today, branchId } = query;
  const { name, phone } = findParty(context, id);
  const unsettled = itemsOpenOn(context, asOf, branchId, eq(partyId, id));
  // Padded, so that one day's items rank in the order that they were posted.
  const rows = unsettled.map((item) => ({ item, id: String(item.seq).padStart(16, '0') }));
  const page = pageRanked(rows, ({ item }) => daysBetween(item.date, asOf), query);
  const items = page.items.map(({ item }) => ({
    ...toOpenItem(requireInScope(context, itemBySeq(context.db).get(item))),
    remaining: item.remaining,
  }));
  return { id, name, phone, asOf, ...page, items, ...ageItems(unsettled, asOf) };
}

/** What is open now, with every later allocation undone. Settled history is never read. */
function itemsOpenOn(
  context: Context,
  asOf: Day,
  branchId: string | undefined,
  ofParties: Condition,
): Unsettled[] {
  const wanted = and(inScope(context, openItems, branchId), lte(date, asOf), ofParties);
  const openNow = context.db
    .select({ seq, partyId, date, dueDate, remaining })
    .from(openItems)
    .where(and(wanted, sql`${remaining} <> 0`))
    .all();

  const items = new Map(openNow.map((item) => [item.seq, item]));
  for (const item of itemsAllocatedAfter(context, asOf, wanted)) items.set(item.seq, item);
  return [...items.values()].filter((item) => item.remaining !== 0);
}

/** Each with what remained of it at the end of that day. */
function itemsAllocatedAfter(context: Context, day: Day, wanted: Condition): Unsettled[] {
  const { debtId, creditId, amount, openSince } = allocations;
  const isLater = and(
    inScope(context, allocations),
    gt(allocations.date, day),
    lte(openSince, day),
  );
  const remained = sql<number>`${remaining} + sign(${openItems.amount}) * ${sum(amount)}`;
  return (
    context.db
      .select({ seq, partyId, date, dueDate, remaining: remained })
      .from(allocations)
      // A cross join makes SQLite read the tables in the order given.
      .crossJoin(openItems)
      .where(and(isLater, sql`${openItems.id} in (${debtId}, ${creditId})`, wanted))
      .groupBy(seq)
      .all()
  );
}
