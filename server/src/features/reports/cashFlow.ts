import { moneyAccounts } from '@mizan/domain/accounts';
import type { CashFlow, ReportQuery } from '@mizan/domain/api/reports';
import { sumOf } from '@mizan/domain/money';
import { debitOf, totalsBefore, totalsBySource } from '../../books/accountTotals';
import type { Context } from '../../context';

export function getCashFlow(context: Context, query: ReportQuery): CashFlow {
  const before = totalsBefore(context, moneyAccounts, query);
  const during = totalsBySource(context, moneyAccounts, query);

  const accounts = moneyAccounts.map((account) => ({
    account,
    opening: debitOf(before, account),
    rows: during
      .filter((total) => total.account === account)
      .sort((first, second) => second.debit - second.credit - (first.debit - first.credit))
      .map(({ source, debit, credit }) => ({ source, moneyIn: debit, moneyOut: credit })),
    closing: debitOf(before, account) + debitOf(during, account),
  }));
  return {
    opening: sumOf(accounts, (flow) => flow.opening),
    accounts,
    closing: sumOf(accounts, (flow) => flow.closing),
  };
}
