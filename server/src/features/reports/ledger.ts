import type { Account } from '@mizan/domain/accounts';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import type { Ledger, LedgerQuery, Movement, Posting } from '@mizan/domain/api/reports';
import { moveNames } from '@mizan/domain/bookWords';
import { shiftDay } from '@mizan/domain/days';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import {
  matchingTotals,
  netDebit,
  totalsBefore,
  totalsBySource,
  type TotalFilter,
} from '../../books/accountTotals';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { expenses } from '../../db/schema/expenses';
import { accountTotals, journalEntries, journalLines } from '../../db/schema/journal';
import { moneyMoves } from '../../db/schema/moneyMoves';
import { openItems, parties } from '../../db/schema/parties';
import { products, stockAdjustments } from '../../db/schema/products';
import { inScope } from '../../db/scope';
import { equalsIfGiven, sum, within, type Condition } from '../../db/sql';
import { movementOf } from './balances';

/** Newest first, each line with the balance after it. */
export function getLedger(context: Context, query: LedgerQuery): Ledger {
  const movement = getMovement(context, query);
  const page = listPostings(context, [query.account], query, 'desc');
  const [newest] = page.items;

  let balance = query.cursor && newest ? balanceAfter(context, query, newest) : movement.closing;
  const items = page.items.map((posting) => {
    const line = { ...posting, balance };
    balance -= posting.amount;
    return line;
  });
  return { ...page, ...movement, items };
}

export function getMovement(context: Context, query: LedgerQuery): Movement {
  const { account } = query;
  const before = totalsBefore(context, [account], query);
  return movementOf(account, before, totalsBySource(context, [account], query));
}

export function listPostings(
  context: Context,
  accounts: Account[],
  query: TotalFilter & ListQuery,
  direction: 'asc' | 'desc',
): Page<Posting> {
  const { seq, date, branchId, source, refId, number, isReversal } = journalEntries;
  const paging = pageBy(journalEntries, 'date', direction, query);
  const unread = direction === 'asc' ? { from: paging.lastKey } : { to: paging.lastKey };
  // The kept totals say which days and sources to read, so the journal needs no index by account.
  const activeDays = context.db
    .select({ date: accountTotals.date })
    .from(accountTotals)
    .where(and(matchingTotals(context, accounts, query), within(accountTotals.date, unread)));
  const sources = totalsBySource(context, accounts, query).map((total) => total.source);

  const rows = context.db
    .select({
      seq,
      date,
      branchId,
      source,
      refId,
      number,
      isReversal,
      subject: sql<
        string | null
      >`coalesce(${parties.name}, ${expenses.category}, ${products.name})`,
      moveKind: moneyMoves.kind,
      partyId: parties.id,
      productId: products.id,
      amount: sum(journalLines.amount),
    })
    .from(journalEntries)
    .innerJoin(journalLines, eq(journalLines.entrySeq, seq))
    .leftJoin(openItems, eq(openItems.id, refId))
    .leftJoin(parties, eq(parties.id, openItems.partyId))
    .leftJoin(expenses, eq(expenses.id, refId))
    .leftJoin(moneyMoves, eq(moneyMoves.id, refId))
    .leftJoin(stockAdjustments, eq(stockAdjustments.id, refId))
    .leftJoin(products, eq(products.id, stockAdjustments.productId))
    .where(
      and(
        matchingLines(context, accounts, query),
        inArray(date, activeDays),
        inArray(source, sources),
        paging.afterCursor,
      ),
    )
    .groupBy(date, seq)
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, moveKind, subject, ...posting }) => ({
    ...posting,
    id: String(seq),
    subject: moveKind ? moveNames[moveKind] : subject,
  }));
}

function balanceAfter(context: Context, query: LedgerQuery, { id, date }: Posting): number {
  const accounts = [query.account];
  const earlierDays = { ...query, from: undefined, to: shiftDay(date, -1) };
  const sameDay = context.db
    .select({ amount: sum(journalLines.amount) })
    .from(journalEntries)
    .innerJoin(journalLines, eq(journalLines.entrySeq, journalEntries.seq))
    .where(
      and(
        matchingLines(context, accounts, query),
        eq(journalEntries.date, date),
        lte(journalEntries.seq, Number(id)),
      ),
    )
    .get();
  return netDebit(context, accounts, earlierDays) + (sameDay?.amount ?? 0);
}

function matchingLines(context: Context, accounts: Account[], filter: TotalFilter): Condition {
  return and(
    inScope(context, journalEntries, filter.branchId),
    equalsIfGiven(journalEntries.source, filter.source),
    inArray(journalLines.account, accounts),
  );
}
