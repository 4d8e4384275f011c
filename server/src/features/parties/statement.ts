import type { Page } from '@mizan/domain/api/paging';
import type {
  StatementLine,
  StatementQuery,
  StatementScope,
  StatementTotals,
} from '@mizan/domain/api/statements';
import { shiftDay } from '@mizan/domain/days';
import { sumOf } from '@mizan/domain/money';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { toOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { openItems } from '../../db/schema/parties';
import { inScope } from '../../db/scope';
import { within } from '../../db/sql';
import {
  balanceAfter,
  balanceAtEndOf,
  balanceBefore,
  movedInAnyBranchAfter,
  movementOf,
} from './pastBalances';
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
  const [first] = items;
  if (!first) return { items: [], nextCursor };

  const oldestFirst = isNewestFirst ? items.reverse() : items;
  // Either way, only lines of earlier pages are read, however busy the day was.
  let balance = isNewestFirst
    ? balanceAfter(context, first, query.branchId) - sumOf(items, (item) => item.amount)
    : balanceBefore(context, first, query.branchId);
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
  const opening = from ? balanceAtEndOf(context, id, shiftDay(from, -1), branchId) : 0;
  const { added, deducted } = movementOf(context, id, { from, to }, branchId);
  const closing = balance - (to ? movedInAnyBranchAfter(context, id, to) : 0);
  return {
    opening,
    added,
    deducted,
    otherBranches: closing - opening - (added - deducted),
    closing,
  };
}
