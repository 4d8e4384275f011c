import type { Account, EntrySource } from '@mizan/domain/accounts';
import { shiftDay, type Day, type Period } from '@mizan/domain/days';
import { negate, sumOf } from '@mizan/domain/money';
import { and, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { accountTotals } from '../db/schema/journal';
import { inScope } from '../db/scope';
import { equalsIfGiven, sum, within, type Condition } from '../db/sql';

interface Posting {
  account: Account;
  amount: number;
  branchId: string;
  date: Day;
  source: EntrySource;
}

const addToTotal = prepared((db) =>
  db
    .insert(accountTotals)
    .values({
      companyId: param('companyId'),
      account: param('account'),
      date: param('date'),
      branchId: param('branchId'),
      source: param('source'),
      debit: param('debit'),
      credit: param('credit'),
    })
    .onConflictDoUpdate({
      target: [
        accountTotals.companyId,
        accountTotals.account,
        accountTotals.date,
        accountTotals.branchId,
        accountTotals.source,
      ],
      set: { debit: sql`debit + excluded.debit`, credit: sql`credit + excluded.credit` },
    }),
);

export function addToAccountTotal(context: Context, posting: Posting): void {
  addToTotal(context.db).run({
    ...posting,
    companyId: context.company.id,
    debit: Math.max(posting.amount, 0),
    credit: Math.max(-posting.amount, 0),
  });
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

export interface AccountTotal {
  account: Account;
  source?: EntrySource;
  debit: number;
  credit: number;
}

export interface SourceTotal extends AccountTotal {
  source: EntrySource;
}

/** Read in the index's own order, so it is quicker than by source, which has to be sorted. */
export function totalsByAccount(
  context: Context,
  accounts: readonly Account[],
  filter: TotalFilter,
): AccountTotal[] {
  const { account, debit, credit } = accountTotals;
  return context.db
    .select({ account, debit: sum(debit), credit: sum(credit) })
    .from(accountTotals)
    .where(matchingTotals(context, accounts, filter))
    .groupBy(account)
    .all();
}

export function totalsBySource(
  context: Context,
  accounts: readonly Account[],
  filter: TotalFilter,
): SourceTotal[] {
  const { account, source, debit, credit } = accountTotals;
  return context.db
    .select({ account, source, debit: sum(debit), credit: sum(credit) })
    .from(accountTotals)
    .where(matchingTotals(context, accounts, filter))
    .groupBy(account, source)
    .all();
}

/** All that was posted before the filter's first day. */
export function totalsBefore(
  context: Context,
  accounts: readonly Account[],
  { from, ...filter }: TotalFilter,
): AccountTotal[] {
  return from ? totalsByAccount(context, accounts, { ...filter, to: shiftDay(from, -1) }) : [];
}

/** Debits less credits on one account. Only totals read by source can be narrowed to one. */
export function debitOf(totals: AccountTotal[], account: Account, source?: EntrySource): number {
  return sumOf(
    totals.filter((total) => total.account === account && (!source || total.source === source)),
    (total) => total.debit - total.credit,
  );
}

export function creditOf(totals: AccountTotal[], account: Account, source?: EntrySource): number {
  return negate(debitOf(totals, account, source));
}

/** Debits less credits on some accounts, within the actor's branches. */
export function netDebit(
  context: Context,
  accounts: readonly Account[],
  filter: TotalFilter,
): number {
  const row = context.db
    .select({ net: sum(sql`${accountTotals.debit} - ${accountTotals.credit}`) })
    .from(accountTotals)
    .where(matchingTotals(context, accounts, filter))
    .get();
  return row?.net ?? 0;
}
