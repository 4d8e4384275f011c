import type { ReportQuery } from '@mizan/domain/api/reports';
import { negate } from '@mizan/domain/money';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { expenses } from '../../db/schema/expenses';
import { inScope } from '../../db/scope';
import { sum, within } from '../../db/sql';

interface ExpenseTotal {
  category: string;
  net: number;
  /** The part of `net` on which VAT was paid. */
  taxedNet: number;
}

/** A category has a row for what was spent in the period, and one for what was reversed in it. */
export function readExpenseTotals(context: Context, query: ReportQuery): ExpenseTotal[] {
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
