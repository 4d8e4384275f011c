import type { ExpenseGroup, Profit, ReportQuery } from '@mizan/domain/api/reports';
import { bookWords, sourceGroupNames } from '@mizan/domain/bookWords';
import { creditOf, debitOf, totalsBySource, type SourceTotal } from '../../books/accountTotals';
import type { Context } from '../../context';
import { readExpenseTotals } from './expenseTotals';

export function getProfit(context: Context, query: ReportQuery): Profit {
  const totals = totalsBySource(context, ['sales', 'costOfGoods', 'expenses'], query);
  const sales = creditOf(totals, 'sales');
  const costOfGoods = debitOf(totals, 'costOfGoods');
  const expenses = debitOf(totals, 'expenses');

  return {
    returns: debitOf(totals, 'sales', 'creditNote'),
    sales,
    costOfGoods,
    grossProfit: sales - costOfGoods,
    expenses,
    expenseGroups: [...groupsByCategory(context, query), ...groupsWithNoCategory(totals)]
      .filter((group) => group.amount !== 0)
      .sort((first, second) => second.amount - first.amount),
    profit: sales - costOfGoods - expenses,
  };
}

function groupsByCategory(context: Context, query: ReportQuery): ExpenseGroup[] {
  const amounts = new Map<string, number>();
  for (const { category, net } of readExpenseTotals(context, query)) {
    amounts.set(category, (amounts.get(category) ?? 0) + net);
  }
  return [...amounts].map(([name, amount]) => ({ source: 'expense', name, amount }));
}

/** Card fees and drawer differences. */
function groupsWithNoCategory(totals: SourceTotal[]): ExpenseGroup[] {
  return totals
    .filter(({ account, source }) => account === 'expenses' && source !== 'expense')
    .map(({ source, debit, credit }) => ({
      source,
      name: source === 'moneyMove' ? bookWords.cardFees : sourceGroupNames[source],
      amount: debit - credit,
    }));
}
