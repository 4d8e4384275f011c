import type { CountStatus } from '@mizan/domain/api/stockCounts';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence, total } from './columns';
import { branchId, companyId, userId } from './companies';
import { productId } from './products';

export const stockCounts = sqliteTable(
  'stock_counts',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    status: text().$type<CountStatus>().notNull(),
    lineCount: integer().notNull(),
    at: text().notNull(),
    createdBy: userId(),
    createdByName: text().notNull(),
    searchText: text().notNull(),
    decidedOn: text(),
    decidedByName: text(),
  },
  (table) => [
    index('stock_counts_at').on(table.companyId, table.at),
    index('stock_counts_branch').on(table.branchId, table.at),
  ],
);
export type StockCountRow = typeof stockCounts.$inferSelect;

export const stockCountLines = sqliteTable(
  'stock_count_lines',
  {
    countId: text()
      .notNull()
      .references(() => stockCounts.id),
    productId: productId(),
    counted: integer().notNull(),
    countedAt: text().notNull(),
    // These three are stored with the decision. Until then they are worked out on each reading.
    difference: total(),
    value: total(),
    isOutdated: flag(),
  },
  (table) => [
    primaryKey({ columns: [table.countId, table.productId] }),
    index('stock_count_lines_product').on(table.productId),
  ],
);
