import type { MoveSource } from '@mizan/domain/api/stock';
import type { TaxCategory } from '@mizan/domain/totals';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { flag, sequence, total } from './columns';
import { branchId, companyId, userId } from './companies';

export const products = sqliteTable(
  'products',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    sku: text().notNull(),
    /** The SKU as it is compared: upper case, with Latin digits. */
    skuKey: text().notNull(),
    barcode: text(),
    name: text().notNull(),
    searchText: text().notNull(),
    unit: text().notNull(),
    cost: integer().notNull(),
    price: integer().notNull(),
    reorderLevel: total(),
    taxCategory: text().$type<TaxCategory>().notNull().default('standard'),
    exemptionReason: text(),
    isService: flag(),
    archived: flag(),
    stockQty: total(),
    stockValue: total(),
  },
  (table) => [
    uniqueIndex('products_sku').on(table.companyId, table.skuKey),
    uniqueIndex('products_barcode').on(table.companyId, table.barcode),
    index('products_company').on(table.companyId),
    // With the text in the index, a search reads no row that it does not show.
    index('products_name').on(
      table.companyId,
      table.archived,
      table.name,
      table.seq,
      table.searchText,
    ),
  ],
);
export type ProductRow = typeof products.$inferSelect;
export const productId = () =>
  text()
    .notNull()
    .references(() => products.id);

export const stockLevels = sqliteTable(
  'stock_levels',
  {
    seq: sequence(),
    productId: productId(),
    branchId: branchId(),
    qty: integer().notNull(),
    /** Set while the stock is low, so that finding low stock reads no other row. */
    lowSince: text(),
  },
  (table) => [
    uniqueIndex('stock_levels_product').on(table.productId, table.branchId),
    index('stock_levels_low')
      .on(table.branchId, table.lowSince)
      .where(sql`low_since is not null`),
  ],
);

export const stockMoves = sqliteTable(
  'stock_moves',
  {
    seq: sequence(),
    companyId: companyId(),
    branchId: branchId(),
    productId: productId(),
    qty: integer().notNull(),
    /** The change in the product's stock value. */
    value: integer().notNull(),
    reason: text({ enum: ['sale', 'purchase', 'adjust', 'transferIn', 'transferOut'] }).notNull(),
    source: text().$type<MoveSource>().notNull(),
    refId: text().notNull(),
    userId: userId(),
    date: text().notNull(),
    at: text().notNull(),
  },
  (table) => [
    index('stock_moves_product').on(table.productId, table.at, table.seq, table.branchId),
  ],
);

export const stockAdjustments = sqliteTable(
  'stock_adjustments',
  {
    id: text().primaryKey(),
    companyId: companyId(),
    branchId: branchId(),
    productId: productId(),
    qty: integer().notNull(),
    reason: text().notNull(),
    isOpening: flag(),
    date: text().notNull(),
  },
  (table) => [index('stock_adjustments_product').on(table.productId)],
);
