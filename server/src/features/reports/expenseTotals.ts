import type { ReportQuery } from '@mizan/domain/api/reports';
import { negate } from '@mizan/domain/money';
import { wholeMonthsOf } from '@mizan/domain/periods';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { expenses } from '../../db/schema/expenses';
import { expenseMonths } from '../../db/schema/journal';
import { inScope } from '../../db/scope';
import { sum, within } from '../../db/sql';

interface ExpenseTotal {
  category: string;
  net: number;
  /** The part of `net` on which VAT was paid. */
  taxedNet: number;
}

/** A category can have several rows: for whole months, for the days around them and for reversals. */
export function readExpenseTotals(context: Context, query: ReportQuery): ExpenseTotal[] {
  const { branchId } = query;
  const { months, days } = wholeMonthsOf(query, context.today);
  return [
    ...(months ? spentInMonths(context, { ...months, branchId }) : []),
    ...days.flatMap((period) => spentOnDays(context, { ...period, branchId })),
  ];
}

function spentInMonths(context: Context, months: ReportQuery): ExpenseTotal[] {
  const { category, month, net, taxedNet } = expenseMonths;
  return context.db
    .select({ category, net: sum(net), taxedNet: sum(taxedNet) })
    .from(expenseMonths)
    .where(and(inScope(context, expenseMonths, months.branchId), within(month, months)))
    .groupBy(category)
    .all();
}

function spentOnDays(context: Context, query: ReportQuery): ExpenseTotal[] {
  const reversed = totalsByDate(context, query, expenses.reversedOn).map((total) => ({
    category: total.category,
    net: negate(total.net),
    taxedNet: negate(total.taxedNet),
  }));
  return [...totalsByDate(context, query, expenses.date), ...reversed];
}

function totalsByDate(context: Context, query: ReportQuery, date: SQLiteColumn): ExpenseTotal[] {
  const { category, amount, vat } = expenses;
  const net = sql`${amount} - ${vat}`;
  return context.db
    .select({ category, net: sum(net), taxedNet: sum(sql`iif(${vat} > 0, ${net}, 0)`) })
    .from(expenses)
    .where(and(inScope(context, expenses, query.branchId), isNotNull(date), within(date, query)))
    .groupBy(category)
    .all();
}
