import { accounts, type Account } from '@mizan/domain/accounts';
import type {
  AsOfQuery,
  BalanceSheet,
  BalanceSheetRow,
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

const assets: Account[] = ['cash', 'card', 'bank', 'receivables', 'inventory'];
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
  const held = (account: Account): BalanceSheetRow => ({
    account,
    amount: debitOf(totals, account),
  });
  const owed = (account: Account): BalanceSheetRow => ({
    account,
    amount: creditOf(totals, account),
  });
  const retainedProfit = sumOf(results, (account) => creditOf(totals, account));
  const equity = sideOf([owed('equity')]);

  const assetRows = assets.map(held);
  const liabilityRows = [owed('payables')];
  const netVat = creditOf(totals, 'vatCollected') - debitOf(totals, 'vatPaid');
  if (netVat < 0) assetRows.push({ account: 'vatRefundable', amount: -netVat });
  else liabilityRows.push({ account: 'vatDue', amount: netVat });

  return {
    assets: sideOf(assetRows),
    liabilities: sideOf(liabilityRows),
    equity: { ...equity, total: equity.total + retainedProfit },
    retainedProfit,
  };
}

function sideOf(rows: BalanceSheetRow[]): BalanceSheetSide {
  return { rows, total: sumOf(rows, (row) => row.amount) };
}
