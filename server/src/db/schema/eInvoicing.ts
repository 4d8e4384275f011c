import type { EInvoiceState, GatewayMessage, Standing } from '@mizan/domain/api/eInvoicing';
import { sql } from 'drizzle-orm';
import { blob, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { flag, sequence, total } from './columns';
import { companyId } from './companies';
import { documents } from './documents';

/** The server as the tax authority knows it: a certificate, a counter and a chain of hashes. */
export const eInvoiceUnits = sqliteTable(
  'e_invoice_units',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    /** It stamps no more, and only sends what it has already stamped. */
    retired: flag(),
    lastCounter: total(),
    lastHash: text().notNull(),
    certificateEndsAt: text().notNull(),
    credentialsRefused: flag(),
    /** The standing that the owner was last notified of, and when. */
    toldStanding: text().$type<Standing>(),
    toldAt: text(),
    /** Sends that have failed in a row, and when the next may go. */
    failures: total(),
    retryAt: text(),
  },
  (table) => [index('e_invoice_units_company').on(table.companyId)],
);
export type UnitRow = typeof eInvoiceUnits.$inferSelect;

/** A unit's private key and gateway credentials, encrypted. No export may read this table. */
export const eInvoiceSecrets = sqliteTable('e_invoice_secrets', {
  unitId: text()
    .primaryKey()
    .references(() => eInvoiceUnits.id),
  sealed: text().notNull(),
});

/** The links of each chain. A rejected document keeps its link, and its correction gets another. */
export const eInvoiceStamps = sqliteTable(
  'e_invoice_stamps',
  {
    seq: sequence(),
    unitId: text()
      .notNull()
      .references(() => eInvoiceUnits.id),
    documentId: text().notNull(),
    counter: integer().notNull(),
    uuid: text().notNull(),
    hash: text().notNull(),
    previousHash: text().notNull(),
    qr: text().notNull(),
    /** Gzipped, as it was sent. */
    xml: blob({ mode: 'buffer' }).notNull(),
    /** Gzipped, as the authority gave it back with its own stamp. */
    clearedXml: blob({ mode: 'buffer' }),
  },
  (table) => [uniqueIndex('e_invoice_stamps_counter').on(table.unitId, table.counter)],
);
export type StampRow = typeof eInvoiceStamps.$inferSelect;

/** Where each document stands with the authority. Its `waiting` rows are the sending queue. */
export const eInvoices = sqliteTable(
  'e_invoices',
  {
    seq: sequence(),
    documentId: text()
      .notNull()
      .unique()
      .references(() => documents.id),
    companyId: companyId(),
    date: text().notNull(),
    state: text().$type<EInvoiceState>().notNull(),
    needsClearance: flag(),
    messages: text({ mode: 'json' }).$type<GatewayMessage[]>().notNull(),
    /** Null while the company has no unit that can stamp. */
    stampSeq: integer().references(() => eInvoiceStamps.seq),
    queuedAt: text().notNull(),
    attempts: total(),
    /** When to tell the owner that it is still not accepted. Null once told, or accepted. */
    warnAt: text(),
  },
  (table) => [
    index('e_invoices_date').on(table.companyId, table.date),
    index('e_invoices_state').on(table.companyId, table.state, table.queuedAt),
    index('e_invoices_warning')
      .on(table.companyId, table.warnAt)
      .where(sql`warn_at is not null`),
  ],
);
export type EInvoiceRow = typeof eInvoices.$inferSelect;
