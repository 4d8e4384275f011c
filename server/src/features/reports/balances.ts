import { accounts, type Account } from '@mizan/domain/accounts';
import type {
  AsOfQuery,
  BalanceSheet,
  BalanceSheetSide,
  Movement,
  ReportQuery,
  TrialBalance,
} from '@mizan/domain/api/reports';
import { sumOf } from '@mizan/domain/money';
import { canSeeWholeBooks } from '@mizan/domain/permissions';
import {
  creditOf,
  debitOf,
  totalsBefore,
  totalsBySource,
  type SourceTotal,
} from '../../books/accountTotals';
import type { Context } from '../../context';
import { requirePermission } from '../../db/scope';

const assets: Account[] = ['cash', 'card', 'bank', 'receivables', 'inventory', 'vatPaid'];
const liabilities: Account[] = ['payables', 'vatCollected'];
const results: Account[] = ['sales', 'costOfGoods', 'expenses'];

export function movementOf(
  account: Account,
  before: SourceTotal[],
  during: SourceTotal[],
): Movement {
  const own = during.filter((total) => total.account === account);
  const opening = debitOf(before, account);
  return {
    opening,
    debit: sumOf(own, (total) => total.debit),
    credit: sumOf(own, (total) => total.credit),
    closing: opening + debitOf(own, account),
  };
}

export function getTrialBalance(context: Context, query: ReportQuery): TrialBalance {
  requirePermission(context, canSeeWholeBooks);
  const before = totalsBefore(context, accounts, query);
  const during = totalsBySource(context, accounts, query);

  const rows = accounts.map((account) => ({ account, ...movementOf(account, before, during) }));
  return {
    rows,
    debit: sumOf(rows, (row) => Math.max(row.closing, 0)),
    credit: sumOf(rows, (row) => Math.max(-row.closing, 0)),
  };
}

export function getBalanceSheet(context: Context, { asOf }: AsOfQuery): BalanceSheet {
  requirePermission(context, canSeeWholeBooks);
  const totals = totalsBySource(context, accounts, { to: asOf });
  const owed = (account: Account): number => creditOf(totals, account);
  const retainedProfit = sumOf(results, owed);
  const equity = sideOf(['equity'], owed);

  return {
    assets: sideOf(assets, (account) => debitOf(totals, account)),
    liabilities: sideOf(liabilities, owed),
    equity: { ...equity, total: equity.total + retainedProfit },
    retainedProfit,
  };
}

function sideOf(side: Account[], amountOf: (account: Account) => number): BalanceSheetSide {
  const rows = side.map((account) => ({ account, amount: amountOf(account) }));
  return { rows, total: sumOf(rows, (row) => row.amount) };
}
