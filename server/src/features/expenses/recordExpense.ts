import { accountOfMethod } from '@mizan/domain/accounts';
import type { Expense, ExpenseInput } from '@mizan/domain/api/expenses';
import { toSearchText } from '@mizan/domain/arabicText';
import { amendClosingAfter } from '../../books/amendClosing';
import { dateOn, dateRecord } from '../../books/dating';
import { addToExpenseMonth } from '../../books/expenseMonths';
import { credit, debit, postEntry, type EntryLine } from '../../books/journal';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { expenses } from '../../db/schema/expenses';
import { requireOpenBranch } from '../../db/scope';
import { expenseRecorded } from './notices';
import { requireUnusedPhoto } from './photos';
import { getExpense } from './queries';

const insertExpense = preparedInsert(expenses);

export function recordExpense(context: Context, input: ExpenseInput): Expense {
  const { db, company, actor } = context;
  const { id = newId(), category, vat = 0, note = '', date, photoId } = input;
  requireOpenBranch(context, input.branchId);
  if (photoId) requireUnusedPhoto(context, photoId);

  insertExpense(db, {
    ...input,
    ...dateRecord(context, input.at),
    ...(date && dateOn(context, date)),
    id,
    companyId: company.id,
    // A company that is not registered cannot claim VAT back, so it is part of the cost.
    vat: company.vatRegistered ? vat : 0,
    note,
    searchText: toSearchText(category, note),
    createdBy: actor.id,
  });
  const expense = getExpense(context, id);
  postEntry(context, 'expense', expense, entryLinesOf(expense));
  amendClosingAfter(context, expense, [{ method: expense.method, amount: -expense.amount }]);

  addToExpenseMonth(context, expense, expense.date, 1);
  notify(context, expenseRecorded(context, expense));
  return expense;
}

export function entryLinesOf({ amount, vat, method }: Expense): EntryLine[] {
  return [
    debit('expenses', amount - vat),
    debit('vatPaid', vat),
    credit(accountOfMethod[method], amount),
  ];
}
