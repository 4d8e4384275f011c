import type { PaymentMethod } from '@mizan/domain/accounts';
import type { VoucherType } from '@mizan/domain/api/vouchers';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId, userId } from './companies';
import { partyId } from './parties';

export const vouchers = sqliteTable(
  'vouchers',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    type: text().$type<VoucherType>().notNull(),
    number: integer().notNull(),
    partyId: partyId(),
    partyName: text().notNull(),
    amount: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    note: text().notNull(),
    date: text().notNull(),
    at: text().notNull(),
    postedLate: flag(),
    createdBy: userId(),
    /** The day of the entry that reversed it. */
    reversedOn: text(),
    reversalReason: text(),
  },
  (table) => [
    uniqueIndex('vouchers_number').on(table.companyId, table.type, table.number),
    index('vouchers_branch').on(table.companyId, table.branchId, table.type, table.date),
    index('vouchers_type').on(table.companyId, table.type, table.date),
    index('vouchers_party').on(
      table.partyId,
      table.companyId,
      table.type,
      table.date,
      table.seq,
      table.branchId,
    ),
  ],
);
