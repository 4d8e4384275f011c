import type { Expense } from '@mizan/domain/api/expenses';
import type { ReversalInput } from '@mizan/domain/api/reversals';
import { canReverse } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { dateRecord } from '../../books/dating';
import { addToExpenseMonth } from '../../books/expenseMonths';
import { postReversal } from '../../books/journal';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { expenses } from '../../db/schema/expenses';
import { requirePermission } from '../../db/scope';
import { expenseReversed } from './notices';
import { getExpense } from './queries';
import { entryLinesOf } from './recordExpense';

export function reverseExpense(context: Context, { reason }: ReversalInput, id: string): Expense {
  requirePermission(context, canReverse);
  const expense = getExpense(context, id);
  if (expense.reversedOn) throw new Refusal('alreadyReversed');

  const { date } = dateRecord(context);
  context.db
    .update(expenses)
    .set({ reversedOn: date, reversalReason: reason })
    .where(eq(expenses.id, id))
    .run();
  postReversal(context, 'expense', { ...expense, date }, entryLinesOf(expense));
  addToExpenseMonth(context, expense, date, -1);

  notify(context, expenseReversed(context, expense, reason));
  return getExpense(context, id);
}
