import type { Address } from '@mizan/domain/api/address';
import type { OpenItemKind } from '@mizan/domain/api/openItems';
import type { PartyKind } from '@mizan/domain/api/parties';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence, total } from './columns';
import { branchId, companyId } from './companies';

export const parties = sqliteTable(
  'parties',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    kind: text().$type<PartyKind>().notNull(),
    name: text().notNull(),
    searchText: text().notNull(),
    phone: text(),
    phoneTail: text(),
    email: text(),
    taxNo: text(),
    address: text({ mode: 'json' }).$type<Address>(),
    balance: total(),
    openingBalance: total(),
    /** The open item of the opening balance that stands. */
    openingItemId: text(),
    archived: flag(),
  },
  (table) => [
    index('parties_name').on(table.companyId, table.name),
    index('parties_phone').on(table.companyId, table.phoneTail),
  ],
);
export type PartyRow = typeof parties.$inferSelect;
export const partyId = () =>
  text()
    .notNull()
    .references(() => parties.id);

/** Every record that moves a party's balance. Read in order, they are its statement. */
export const openItems = sqliteTable(
  'open_items',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    partyId: partyId(),
    kind: text().$type<OpenItemKind>().notNull(),
    number: integer(),
    date: text().notNull(),
    dueDate: text(),
    amount: integer().notNull(),
    remaining: integer().notNull(),
    /** For a reversal, the item that it undoes. */
    reversesId: text(),
  },
  (table) => [
    index('open_items_party').on(table.partyId, table.date, table.seq, table.branchId),
    // Holds all that aging reads, since the unsettled rows lie far apart in the table.
    index('open_items_unsettled')
      .on(
        table.companyId,
        table.partyId,
        table.date,
        table.dueDate,
        table.branchId,
        table.remaining,
      )
      .where(sql`remaining <> 0`),
  ],
);
export type OpenItemRow = typeof openItems.$inferSelect;
const openItemId = () =>
  text()
    .notNull()
    .references(() => openItems.id);

/** A credit set against a debt. A negative amount undoes an earlier row. */
export const allocations = sqliteTable(
  'allocations',
  {
    seq: sequence(),
    companyId: companyId(),
    debtId: openItemId(),
    creditId: openItemId(),
    amount: integer().notNull(),
    date: text().notNull(),
    /** The date of the older side. Aging as of an earlier day has no need of this row. */
    openSince: text().notNull(),
  },
  (table) => [
    index('allocations_date').on(table.companyId, table.date, table.openSince),
    index('allocations_debt').on(table.debtId),
    index('allocations_credit').on(table.creditId),
  ],
);

/** Open items summed as they are added, so that no statement has to read them all. */
export const partyTotals = sqliteTable(
  'party_totals',
  {
    companyId: companyId(),
    partyId: partyId(),
    date: text().notNull(),
    branchId: branchId(),
    added: integer().notNull(),
    deducted: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.partyId, table.date, table.branchId] })],
);
