import type { ReportQuery, SalesByBranch, SalesByPeriod } from '@mizan/domain/api/reports';
import type { Period } from '@mizan/domain/days';
import { sumOf } from '@mizan/domain/money';
import { daysBetween, isWithin, splitPeriod, type Step } from '@mizan/domain/periods';
import { desc, eq, sql } from 'drizzle-orm';
import { matchingTotals } from '../../books/accountTotals';
import type { Context } from '../../context';
import { branches } from '../../db/schema/companies';
import { accountTotals } from '../../db/schema/journal';
import { sum } from '../../db/sql';

const sales = sum(sql`${accountTotals.credit} - ${accountTotals.debit}`);

export function getSalesByPeriod(context: Context, query: ReportQuery): SalesByPeriod {
  const days = context.db
    .select({ date: accountTotals.date, sales })
    .from(accountTotals)
    .where(matchingTotals(context, ['sales'], query))
    .groupBy(accountTotals.date)
    .orderBy(accountTotals.date)
    .all();

  const to = query.to ?? context.today;
  const period = { from: query.from ?? days[0]?.date ?? to, to };
  const step = stepFor(period);
  const rows = splitPeriod(period, step).map((part) => ({
    ...part,
    sales: sumOf(days, (day) => (isWithin(day.date, part) ? day.sales : 0)),
  }));
  return { sales: sumOf(rows, (row) => row.sales), step, rows };
}

/** The finest step whose bars still fit across a phone. */
function stepFor({ from, to }: Period): Step {
  const days = daysBetween(from, to);
  if (days < 62) return 'day';
  return days < 3 * 366 ? 'month' : 'year';
}

export function getSalesByBranch(context: Context, query: ReportQuery): SalesByBranch {
  const rows = context.db
    .select({ id: branches.id, name: branches.name, sales })
    .from(accountTotals)
    .innerJoin(branches, eq(branches.id, accountTotals.branchId))
    .where(matchingTotals(context, ['sales'], query))
    .groupBy(accountTotals.branchId)
    .orderBy(desc(sales))
    .all();
  return { sales: sumOf(rows, (row) => row.sales), rows };
}
