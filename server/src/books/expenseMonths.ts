import type { Expense } from '@mizan/domain/api/expenses';
import { monthOf, type Day } from '@mizan/domain/days';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { expenseMonths } from '../db/schema/journal';

const addToMonth = prepared((db) =>
  db
    .insert(expenseMonths)
    .values({
      companyId: param('companyId'),
      month: param('month'),
      branchId: param('branchId'),
      category: param('category'),
      net: param('net'),
      taxedNet: param('taxedNet'),
    })
    .onConflictDoUpdate({
      target: [
        expenseMonths.companyId,
        expenseMonths.month,
        expenseMonths.branchId,
        expenseMonths.category,
      ],
      set: { net: sql`net + excluded.net`, taxedNet: sql`taxed_net + excluded.taxed_net` },
    }),
);

/** A reversal is added with a `sign` of -1, on its own day. */
export function addToExpenseMonth(
  { db, company }: Context,
  { branchId, category, amount, vat }: Expense,
  day: Day,
  sign: 1 | -1,
): void {
  const net = sign * (amount - vat);
  addToMonth(db).run({
    companyId: company.id,
    month: monthOf(day),
    branchId,
    category,
    net,
    taxedNet: vat > 0 ? net : 0,
  });
}
