import type { Expense } from '@mizan/domain/api/expenses';
import { moneyText } from '@mizan/domain/currencies';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

// The owner hears of every expense, their own too.

export function expenseRecorded({ company, actor }: Context, expense: Expense): AddressedNotice {
  return {
    to: [company.ownerId],
    type: 'expenseRecorded',
    title: `مصروف بمبلغ ${moneyText(expense.amount, company.currency)}`,
    body: `${expense.category}، بواسطة ${actor.displayName}`,
    refType: 'expense',
    refId: expense.id,
  };
}

export function expenseReversed(
  { company, actor }: Context,
  expense: Expense,
  reason: string,
): AddressedNotice {
  return {
    to: [company.ownerId],
    type: 'expenseReversed',
    title: `عكس مصروف بمبلغ ${moneyText(expense.amount, company.currency)}`,
    body: `${expense.category}، بواسطة ${actor.displayName}: ${reason}`,
    refType: 'expense',
    refId: expense.id,
  };
}
