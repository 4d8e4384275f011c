import type { Account, EntrySource } from '@mizan/domain/accounts';
import type { Day, Period } from '@mizan/domain/days';
import { and, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { accountTotals } from '../db/schema/journal';
import { inScope } from '../db/scope';
import { equalsIfGiven, sum, within } from '../db/sql';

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

interface TotalFilter extends Partial<Period> {
  branchId?: string;
  source?: EntrySource;
}

/** Debits less credits on some accounts, within the actor's branches. */
export function netDebit(context: Context, accounts: Account[], filter: TotalFilter): number {
  const row = context.db
    .select({ net: sum(sql`${accountTotals.debit} - ${accountTotals.credit}`) })
    .from(accountTotals)
    .where(
      and(
        inScope(context, accountTotals, filter.branchId),
        inArray(accountTotals.account, accounts),
        within(accountTotals.date, filter),
        equalsIfGiven(accountTotals.source, filter.source),
      ),
    )
    .get();
  return row?.net ?? 0;
}
