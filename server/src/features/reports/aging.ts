import { ageItems } from '@mizan/domain/aging';
import type { OpenItem } from '@mizan/domain/api/openItems';
import type { Aging, AgingQuery, PartyAging, PartyAgingQuery } from '@mizan/domain/api/reports';
import type { Day } from '@mizan/domain/days';
import { daysBetween } from '@mizan/domain/periods';
import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { allocations, openItems, parties } from '../../db/schema/parties';
import { inScope } from '../../db/scope';
import { sum, type Condition } from '../../db/sql';
import { getParty } from '../parties/queries';
import { pageRanked } from './ranking';

const { seq, companyId, ...itemFields } = getTableColumns(openItems);

export function getAging(context: Context, query: AgingQuery): Aging {
  const { asOf = context.today, kind = 'customer', branchId } = query;
  const items = itemsOpenOn(context, asOf, branchId, eq(parties.kind, kind));

  const byParty = new Map<string, OpenItem[]>();
  for (const item of items) {
    const own = byParty.get(item.partyId) ?? [];
    own.push(item);
    byParty.set(item.partyId, own);
  }

  const rows = [...byParty].map(([id, own]) => ({ id, ...ageItems(own, asOf) }));
  const page = pageRanked(
    rows,
    (row) => row.balance,
    query,
    (row) => {
      const { name, phone } = getParty(context, row.id);
      return { ...row, name, phone };
    },
  );
  return { ...page, totals: ageItems(items, asOf) };
}

export function getPartyAging(context: Context, query: PartyAgingQuery, id: string): PartyAging {
  const { asOf = context.today, branchId } = query;
  const { name, phone } = getParty(context, id);
  const items = itemsOpenOn(context, asOf, branchId, eq(openItems.partyId, id));
  const page = pageRanked(
    items,
    (item) => daysBetween(item.date, asOf),
    query,
    (item) => item,
  );
  return { id, name, phone, asOf, ...page, ...ageItems(items, asOf) };
}

/** What is open now, with every later allocation undone. Settled history is never read. */
function itemsOpenOn(
  context: Context,
  asOf: Day,
  branchId: string | undefined,
  ofParties: Condition,
): OpenItem[] {
  const wanted = and(
    eq(parties.id, openItems.partyId),
    inScope(context, openItems, branchId),
    // The plus keeps SQLite off the index by date, which holds the settled items too.
    lte(sql`+${openItems.date}`, asOf),
    ofParties,
  );
  // A cross join makes SQLite read the tables in the order given.
  const openNow = context.db
    .select(itemFields)
    .from(openItems)
    .crossJoin(parties)
    .where(and(wanted, sql`${openItems.remaining} <> 0`))
    .all();
  const settledLater = [allocations.debtId, allocations.creditId].flatMap((side) =>
    itemsAllocatedAfter(context, asOf, side, wanted),
  );

  const items = new Map<string, OpenItem>(openNow.map((item) => [item.id, item]));
  for (const { allocated, ...item } of settledLater) {
    items.set(item.id, { ...item, remaining: item.remaining + Math.sign(item.amount) * allocated });
  }
  return [...items.values()].filter((item) => item.remaining !== 0);
}

function itemsAllocatedAfter(
  context: Context,
  day: Day,
  side: SQLiteColumn,
  wanted: Condition,
): (OpenItem & { allocated: number })[] {
  const isLater = and(inScope(context, allocations), gt(allocations.date, day));
  return context.db
    .select({ ...itemFields, allocated: sum(allocations.amount) })
    .from(allocations)
    .crossJoin(openItems)
    .crossJoin(parties)
    .where(and(isLater, eq(openItems.id, side), wanted))
    .groupBy(openItems.seq)
    .all();
}
