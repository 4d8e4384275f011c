import type { PaymentMethod } from '@mizan/domain/accounts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId, userId } from './companies';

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
    date: text().notNull(),
    at: text().notNull(),
    postedLate: flag(),
    createdBy: userId(),
    /** The day of the entry that reversed it. */
    reversedOn: text(),
  },
  (table) => [index('expenses_date').on(table.companyId, table.date)],
);
