import type { PaymentMethod } from '@mizan/domain/accounts';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId, userId } from './companies';

/** A photo arrives before its expense, so that no expense is posted without its photo. */
export const expensePhotos = sqliteTable('expense_photos', {
  id: text().primaryKey(),
  companyId: companyId(),
  /** Its name in the file store. */
  file: text().notNull(),
  mediaType: text().notNull(),
  createdBy: userId(),
});

export const expenses = sqliteTable(
  'expenses',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    category: text().notNull(),
    /** What was paid, VAT included. */
    amount: integer().notNull(),
    vat: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    note: text().notNull(),
    searchText: text().notNull(),
    photoId: text()
      .unique()
      .references(() => expensePhotos.id),
    date: text().notNull(),
    at: text().notNull(),
    postedLate: flag(),
    createdBy: userId(),
    /** The day of the entry that reversed it. */
    reversedOn: text(),
    reversalReason: text(),
  },
  (table) => [
    // With the text in the index, a search reads no row that it does not show.
    index('expenses_date').on(table.companyId, table.date, table.seq, table.searchText),
    index('expenses_branch').on(
      table.companyId,
      table.branchId,
      table.date,
      table.seq,
      table.searchText,
    ),
    index('expenses_reversed')
      .on(table.companyId, table.reversedOn)
      .where(sql`reversed_on is not null`),
  ],
);
export type ExpenseRow = typeof expenses.$inferSelect;
