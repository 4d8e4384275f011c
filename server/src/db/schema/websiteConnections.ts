import type { ConnectionKind, Delivery } from '@mizan/domain/api/websiteConnections';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId } from './companies';

export const websiteConnections = sqliteTable(
  'website_connections',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    kind: text().$type<ConnectionKind>().notNull(),
    pricesIncludeVat: flag(),
    /** Kept as it is, since checking a signature takes the secret itself. */
    secret: text().notNull(),
    lastDelivery: text({ mode: 'json' }).$type<Delivery>(),
    /** A removed connection takes no deliveries. Its orders and messages stay. */
    removed: flag(),
  },
  (table) => [index('website_connections_company').on(table.companyId)],
);
export type ConnectionRow = typeof websiteConnections.$inferSelect;
export const connectionId = () =>
  text()
    .notNull()
    .references(() => websiteConnections.id);
