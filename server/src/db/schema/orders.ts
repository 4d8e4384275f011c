import type { OrderItem, OrderStatus } from '@mizan/domain/api/orders';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId } from './companies';
import { products } from './products';
import { connectionId } from './websiteConnections';

export const orders = sqliteTable(
  'orders',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    connectionId: connectionId(),
    externalRef: text().notNull(),
    /** Lags behind the order's invoice. Read the status through `orders/status.ts`. */
    status: text().$type<OrderStatus>().notNull(),
    customerName: text().notNull(),
    phone: text(),
    searchText: text().notNull(),
    items: text({ mode: 'json' }).$type<OrderItem[]>().notNull(),
    shipping: integer().notNull(),
    discount: integer().notNull(),
    total: integer().notNull(),
    pricesIncludeVat: flag(),
    receivedAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('orders_ref').on(table.connectionId, table.externalRef),
    index('orders_received').on(table.companyId, table.receivedAt, table.seq, table.searchText),
    index('orders_branch').on(table.companyId, table.branchId, table.receivedAt),
    index('orders_status').on(table.companyId, table.status, table.receivedAt),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

/** The product that a user chose for something that a site sells under another SKU, or none. */
export const productMatches = sqliteTable(
  'product_matches',
  {
    connectionId: connectionId(),
    siteKey: text().notNull(),
    productId: text()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.connectionId, table.siteKey] }),
    index('product_matches_product').on(table.productId),
  ],
);
