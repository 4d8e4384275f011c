import type { Payment, Trader } from '@mizan/domain/api/documents';
import type { DocumentKind, DocumentStatus } from '@mizan/domain/documentStatus';
import type { TaxCategory } from '@mizan/domain/totals';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { flag, sequence, total } from './columns';
import { branchId, companyId, userId } from './companies';
import { orders } from './orders';
import { parties } from './parties';
import { productId } from './products';

/** Invoices, bills and the returns from each. Their amounts are all positive. */
export const documents = sqliteTable(
  'documents',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    kind: text().$type<DocumentKind>().notNull(),
    number: integer(),
    status: text().$type<DocumentStatus>().notNull(),
    heldForOwner: flag(),
    partyId: text().references(() => parties.id),
    originalId: text(),
    orderId: text().references(() => orders.id),
    date: text().notNull(),
    at: text().notNull(),
    postedLate: flag(),
    dueDate: text(),
    vatRate: integer().notNull(),
    pricesIncludeVat: flag(),
    subtotal: integer().notNull(),
    vat: integer().notNull(),
    total: integer().notNull(),
    paid: total(),
    payments: text({ mode: 'json' }).$type<Payment[]>().notNull(),
    company: text({ mode: 'json' }).$type<Trader>().notNull(),
    party: text({ mode: 'json' }).$type<Trader>(),
    note: text().notNull(),
    createdBy: userId(),
  },
  (table) => [
    uniqueIndex('documents_number').on(table.companyId, table.kind, table.number),
    uniqueIndex('documents_order')
      .on(table.orderId)
      .where(sql`order_id is not null`),
    index('documents_date').on(table.companyId, table.kind, table.date),
    index('documents_branch').on(table.companyId, table.kind, table.branchId, table.date),
    // A cash sale is in none of the indexes below, so it has that many fewer pages to write.
    // The branch at the end lets a list pass over other branches without reading their rows.
    index('documents_status')
      .on(table.companyId, table.kind, table.status, table.date, table.seq, table.branchId)
      .where(sql`status <> 'paid'`),
    index('documents_party')
      .on(table.partyId, table.companyId, table.kind, table.date, table.seq, table.branchId)
      .where(sql`party_id is not null`),
    index('documents_original')
      .on(table.originalId)
      .where(sql`original_id is not null`),
  ],
);
export type DocumentRow = Omit<typeof documents.$inferSelect, 'seq'>;

export const documentLines = sqliteTable(
  'document_lines',
  {
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    /** On a return, the position of the line that it returns from. */
    position: integer().notNull(),
    /** Repeated here, so that an index has a product's lines in order. */
    documentDate: text().notNull(),
    productId: productId(),
    sku: text().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    taxCategory: text().$type<TaxCategory>().notNull(),
    exemptionReason: text(),
    isService: flag(),
    qty: integer().notNull(),
    unitPrice: integer().notNull(),
    discount: integer().notNull(),
    net: integer().notNull(),
    vat: integer().notNull(),
    /** What the line cost the company. It is never sent with the document. */
    cost: total(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.position] }),
    index('document_lines_product').on(table.productId, table.documentDate),
  ],
);
