import { moneyAccounts, type Account, type EntrySource } from '@mizan/domain/accounts';
import type { Figure, FigureQuery, FigureRecords, Takings } from '@mizan/domain/api/dashboard';
import type { Period } from '@mizan/domain/days';
import { negate, sumOf } from '@mizan/domain/money';
import { canSeeReports } from '@mizan/domain/permissions';
import { debitOf, totalsBySource, type SourceTotal } from '../../books/accountTotals';
import type { Context } from '../../context';
import { requirePermission } from '../../db/scope';
import { listPostings } from '../reports/ledger';

interface Place {
  accounts: Account[];
  source?: EntrySource;
  side: 'debit' | 'credit';
}

/** Where each figure is in the journal. A tile and its list both read it from here. */
const placeOf: Record<Figure, Place> = {
  sales: { accounts: ['sales'], side: 'credit' },
  receipts: { accounts: moneyAccounts, source: 'receipt', side: 'debit' },
  payments: { accounts: moneyAccounts, source: 'payment', side: 'credit' },
  expenses: { accounts: ['expenses'], side: 'debit' },
};

export function takingsOf(context: Context, period: Period, branchId?: string): Takings {
  const accounts: Account[] = ['sales', 'expenses', ...moneyAccounts];
  const totals = totalsBySource(context, accounts, { ...period, branchId });
  return {
    ...period,
    sales: totalOf(placeOf.sales, totals),
    receipts: totalOf(placeOf.receipts, totals),
    payments: totalOf(placeOf.payments, totals),
    expenses: totalOf(placeOf.expenses, totals),
  };
}

export function listFigureRecords(context: Context, query: FigureQuery): FigureRecords {
  if (query.from !== context.today) requirePermission(context, canSeeReports);
  const place = placeOf[query.figure];
  const filter = { ...query, source: place.source };
  const { items, nextCursor } = listPostings(context, place.accounts, filter, 'desc');

  return {
    total: totalOf(place, totalsBySource(context, place.accounts, filter)),
    items: items.map((posting) => ({ ...posting, amount: onItsSide(place, posting.amount) })),
    nextCursor,
  };
}

function totalOf(place: Place, totals: SourceTotal[]): number {
  const debit = sumOf(place.accounts, (account) => debitOf(totals, account, place.source));
  return onItsSide(place, debit);
}

function onItsSide({ side }: Place, debit: number): number {
  return side === 'debit' ? debit : negate(debit);
}
