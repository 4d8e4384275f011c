import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence } from './columns';
import { branchId, companyId, userId } from './companies';
import { productId } from './products';

export const stockTransfers = sqliteTable(
  'stock_transfers',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    fromBranchId: branchId(),
    toBranchId: branchId(),
    lineCount: integer().notNull(),
    note: text().notNull(),
    searchText: text().notNull(),
    date: text().notNull(),
    at: text().notNull(),
    createdBy: userId(),
  },
  (table) => [index('stock_transfers_date').on(table.companyId, table.date)],
);

export const stockTransferLines = sqliteTable(
  'stock_transfer_lines',
  {
    transferId: text()
      .notNull()
      .references(() => stockTransfers.id),
    position: integer().notNull(),
    productId: productId(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.transferId, table.position] }),
    index('stock_transfer_lines_product').on(table.productId),
  ],
);
