import type { Expense, ExpenseQuery } from '@mizan/domain/api/expenses';
import type { Page } from '@mizan/domain/api/paging';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { expenses, type ExpenseRow } from '../../db/schema/expenses';
import { inScope, requireInScope } from '../../db/scope';
import { searchAmong } from '../../db/search';
import { within } from '../../db/sql';

const expenseById = prepared((db) =>
  db
    .select()
    .from(expenses)
    .where(eq(expenses.id, param('id'))),
);

export function findExpense(context: Context, id: string): ExpenseRow {
  return requireInScope(context, expenseById(context.db).get({ id }));
}

export function getExpense(context: Context, id: string): Expense {
  return toExpense(findExpense(context, id));
}

export function listExpenses(context: Context, query: ExpenseQuery): Page<Expense> {
  const paging = pageBy(expenses, 'date', 'desc', query);
  const wanted = and(
    inScope(context, expenses, query.branchId),
    within(expenses.date, query),
    paging.afterCursor,
  );
  const rows = context.db
    .select()
    .from(expenses)
    .where(searchAmong(context.db, expenses, query.search, wanted))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toExpense);
}

function toExpense({ seq, companyId, searchText, photoId, ...expense }: ExpenseRow): Expense {
  return { ...expense, photoUrl: photoId && `/expenses/${expense.id}/photo` };
}
