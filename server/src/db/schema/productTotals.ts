import { sql } from 'drizzle-orm';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { total } from './columns';
import { branchId } from './companies';
import { productId } from './products';

/** The rows in the two indexes below. A query must say so in these words to use them. */
export const isByMonth = sql`step = 'month'`;

/** Each product's sales and stock moves, summed by day and by month as they are posted. */
export const productTotals = sqliteTable(
  'product_totals',
  {
    productId: productId(),
    step: text({ enum: ['day', 'month'] }).notNull(),
    /** YYYY-MM-DD or YYYY-MM. */
    period: text().notNull(),
    branchId: branchId(),
    /** Before VAT and before returns. The three after it are net of returns. */
    invoiced: total(),
    sales: total(),
    soldQty: total(),
    soldCost: total(),
    movedQty: total(),
    movedValue: total(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.step, table.period, table.branchId] }),
    index('product_totals_qty').on(table.branchId, table.period, table.soldQty).where(isByMonth),
    index('product_totals_invoiced')
      .on(table.branchId, table.period, table.invoiced)
      .where(isByMonth),
  ],
);
