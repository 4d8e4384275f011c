import type { Page } from '@mizan/domain/api/paging';
import type {
  StatementLine,
  StatementQuery,
  StatementScope,
  StatementTotals,
} from '@mizan/domain/api/statements';
import type { Day } from '@mizan/domain/days';
import { and, eq, gt, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { toOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { openItems, partyTotals, type OpenItemRow } from '../../db/schema/parties';
import { inScope } from '../../db/scope';
import { sum, within, type Condition } from '../../db/sql';
import { findParty } from './queries';

const reversed = alias(openItems, 'reversed');

export function listStatement(
  context: Context,
  query: StatementQuery,
  partyId: string,
): Page<StatementLine> {
  const isNewestFirst = query.newestFirst === 'true';
  const paging = pageBy(openItems, 'date', isNewestFirst ? 'desc' : 'asc', query);
  const rows = context.db
    .select({ item: openItems, reverses: { id: reversed.id, kind: reversed.kind } })
    .from(openItems)
    .leftJoin(reversed, eq(reversed.id, openItems.reversesId))
    .where(
      and(
        inScope(context, openItems, query.branchId),
        eq(openItems.partyId, findParty(context, partyId).id),
        within(openItems.date, query),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all()
    .map(({ item, reverses }) => ({ ...item, reverses }));
  const { items, nextCursor } = paging.toPage(rows, (row) => row);

  const oldestFirst = isNewestFirst ? items.reverse() : items;
  let balance = oldestFirst[0] ? balanceBefore(context, oldestFirst[0], query.branchId) : 0;
  const lines = oldestFirst.map(({ reverses, ...item }) => {
    balance += item.amount;
    return { ...toOpenItem(item), reverses, balance };
  });
  return { items: isNewestFirst ? lines.reverse() : lines, nextCursor };
}

export function getStatementTotals(
  context: Context,
  { branchId, from, to }: StatementScope,
  partyId: string,
): StatementTotals {
  const { id, balance } = findParty(context, partyId);
  const opening = from ? balanceAtStartOf(context, id, from, branchId) : 0;
  const { added, deducted, net } = movement(context, id, [
    inScope(context, partyTotals, branchId),
    within(partyTotals.date, { from, to }),
  ]);
  const since = to ? movement(context, id, [gt(partyTotals.date, to)]).net : 0;
  const closing = balance - since;
  return { opening, added, deducted, otherBranches: closing - opening - net, closing };
}

function balanceBefore(context: Context, item: OpenItemRow, branchId: string | undefined): number {
  const { partyId, date, seq } = item;
  const earlierThatDay = context.db
    .select({ amount: sum(openItems.amount) })
    .from(openItems)
    .where(
      and(
        inScope(context, openItems, branchId),
        eq(openItems.partyId, partyId),
        eq(openItems.date, date),
        lt(openItems.seq, seq),
      ),
    )
    .get();
  return balanceAtStartOf(context, partyId, date, branchId) + (earlierThatDay?.amount ?? 0);
}

function balanceAtStartOf(
  context: Context,
  partyId: string,
  day: Day,
  branchId: string | undefined,
): number {
  const earlier = [inScope(context, partyTotals, branchId), lt(partyTotals.date, day)];
  return movement(context, partyId, earlier).net;
}

function movement(
  context: Context,
  partyId: string,
  conditions: Condition[],
): { added: number; deducted: number; net: number } {
  const { added = 0, deducted = 0 } =
    context.db
      .select({ added: sum(partyTotals.added), deducted: sum(partyTotals.deducted) })
      .from(partyTotals)
      .where(and(eq(partyTotals.partyId, partyId), ...conditions))
      .get() ?? {};
  return { added, deducted, net: added - deducted };
}
