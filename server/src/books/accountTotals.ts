import type { Account, EntrySource } from '@mizan/domain/accounts';
import { monthOf, shiftDay, type Period } from '@mizan/domain/days';
import { negate, sumOf } from '@mizan/domain/money';
import { wholeMonthsOf } from '@mizan/domain/periods';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { accountMonths, accountTotals } from '../db/schema/journal';
import { inScope, inScopeOfParams, scopeParams } from '../db/scope';
import { equalsIfGiven, periodParams, sum, within, withinParams, type Condition } from '../db/sql';

type Posting = Omit<typeof accountTotals.$inferSelect, 'companyId' | 'debit' | 'credit'> & {
  amount: number;
};

const posted = {
  companyId: param('companyId'),
  account: param('account'),
  branchId: param('branchId'),
  source: param('source'),
  debit: param('debit'),
  credit: param('credit'),
};
const added = { debit: sql`debit + excluded.debit`, credit: sql`credit + excluded.credit` };

type Totals = typeof accountTotals | typeof accountMonths;

function keyOf(table: Totals, period: SQLiteColumn): SQLiteColumn[] {
  return [table.companyId, table.account, period, table.branchId, table.source];
}

const addToDay = prepared((db) =>
  db
    .insert(accountTotals)
    .values({ ...posted, date: param('date') })
    .onConflictDoUpdate({ target: keyOf(accountTotals, accountTotals.date), set: added }),
);

const addToMonth = prepared((db) =>
  db
    .insert(accountMonths)
    .values({ ...posted, month: param('month') })
    .onConflictDoUpdate({ target: keyOf(accountMonths, accountMonths.month), set: added }),
);

export function addToAccountTotal({ db, company }: Context, posting: Posting): void {
  const row = {
    companyId: company.id,
    month: monthOf(posting.date),
    debit: Math.max(posting.amount, 0),
    credit: Math.max(-posting.amount, 0),
    ...posting,
  };
  addToDay(db).run(row);
  addToMonth(db).run(row);
}

export interface TotalFilter extends Partial<Period> {
  branchId?: string;
  source?: EntrySource;
}

/** The kept totals of some accounts, within the actor's branches. */
export function matchingTotals(
  context: Context,
  accounts: readonly Account[],
  filter: TotalFilter,
): Condition {
  return and(
    inScope(context, accountTotals, filter.branchId),
    inArray(accountTotals.account, accounts),
    within(accountTotals.date, filter),
    equalsIfGiven(accountTotals.source, filter.source),
  );
}

export interface SourceTotal {
  account: Account;
  source: EntrySource;
  debit: number;
  credit: number;
}

const sumsOver = (table: Totals, period: SQLiteColumn) =>
  prepared((db) =>
    db
      .select({
        account: table.account,
        source: table.source,
        debit: sum(table.debit),
        credit: sum(table.credit),
      })
      .from(table)
      .where(and(inScopeOfParams(table), eq(table.account, param('account')), withinParams(period)))
      .groupBy(table.source),
  );
const sumsOverDays = sumsOver(accountTotals, accountTotals.date);
const sumsOverMonths = sumsOver(accountMonths, accountMonths.month);

/** One total for each account and source, from whole months and the days around them. */
export function totalsBySource(
  context: Context,
  accounts: readonly Account[],
  filter: TotalFilter,
): SourceTotal[] {
  const scope = scopeParams(context, filter.branchId);
  const read = (sums: typeof sumsOverDays, period: Partial<Period>): SourceTotal[] =>
    accounts.flatMap((account) =>
      sums(context.db).all({ account, ...scope, ...periodParams(period) }),
    );
  const { months, days } = wholeMonthsOf(filter, context.today);
  const parts = [
    ...(months ? read(sumsOverMonths, months) : []),
    ...days.flatMap((period) => read(sumsOverDays, period)),
  ];
  return merge(parts.filter(({ source }) => !filter.source || source === filter.source));
}

function merge(parts: SourceTotal[]): SourceTotal[] {
  const totals = new Map<string, SourceTotal>();
  for (const part of parts) {
    const key = `${part.account} ${part.source}`;
    const { debit = 0, credit = 0 } = totals.get(key) ?? {};
    totals.set(key, { ...part, debit: debit + part.debit, credit: credit + part.credit });
  }
  return [...totals.values()];
}

/** All that was posted before the filter's first day. */
export function totalsBefore(
  context: Context,
  accounts: readonly Account[],
  { from, ...filter }: TotalFilter,
): SourceTotal[] {
  return from ? totalsBySource(context, accounts, { ...filter, to: shiftDay(from, -1) }) : [];
}

/** Debits less credits on one account, from one source or from all. */
export function debitOf(totals: SourceTotal[], account: Account, source?: EntrySource): number {
  return sumOf(
    totals.filter((total) => total.account === account && (!source || total.source === source)),
    (total) => total.debit - total.credit,
  );
}

export function creditOf(totals: SourceTotal[], account: Account, source?: EntrySource): number {
  return negate(debitOf(totals, account, source));
}

/** Debits less credits on some accounts, within the actor's branches. */
export function netDebit(
  context: Context,
  accounts: readonly Account[],
  filter: TotalFilter,
): number {
  return sumOf(totalsBySource(context, accounts, filter), (total) => total.debit - total.credit);
}
