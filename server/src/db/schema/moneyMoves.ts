import type { Account } from '@mizan/domain/accounts';
import type { MoneyMoveKind } from '@mizan/domain/api/moneyMoves';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence } from './columns';
import { branchId, companyId, userId } from './companies';

export const moneyMoves = sqliteTable(
  'money_moves',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    kind: text().$type<MoneyMoveKind>().notNull(),
    fromAccount: text().$type<Account>().notNull(),
    toAccount: text().$type<Account>().notNull(),
    /** What left `fromAccount`, the fee included. */
    amount: integer().notNull(),
    fee: integer().notNull(),
    note: text().notNull(),
    searchText: text().notNull(),
    date: text().notNull(),
    createdBy: userId(),
    reversedOn: text(),
    reversalReason: text(),
  },
  (table) => [index('money_moves_date').on(table.companyId, table.date)],
);
