import type { Account, EntrySource } from '@mizan/domain/accounts';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import type { TaxCategory } from '@mizan/domain/totals';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId } from './companies';

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    seq: sequence(),
    companyId: companyId(),
    branchId: branchId(),
    date: text().notNull(),
    source: text().$type<EntrySource>().notNull(),
    refId: text().notNull(),
    number: integer(),
    isReversal: flag(),
  },
  (table) => [
    // With the branch and source here, a ledger passes over other entries without reading them.
    index('journal_entries_date').on(
      table.companyId,
      table.date,
      table.seq,
      table.branchId,
      table.source,
    ),
  ],
);

export const journalLines = sqliteTable(
  'journal_lines',
  {
    seq: sequence(),
    entrySeq: integer()
      .notNull()
      .references(() => journalEntries.seq),
    account: text().$type<Account>().notNull(),
    /** A debit when positive, a credit when negative. */
    amount: integer().notNull(),
  },
  (table) => [index('journal_lines_entry').on(table.entrySeq)],
);

/** The journal summed as it is posted, so that no report has to read it whole. */
export const accountTotals = sqliteTable(
  'account_totals',
  {
    companyId: companyId(),
    account: text().$type<Account>().notNull(),
    date: text().notNull(),
    branchId: branchId(),
    source: text().$type<EntrySource>().notNull(),
    debit: integer().notNull(),
    credit: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.companyId, table.account, table.date, table.branchId, table.source],
    }),
  ],
);

/** The same by month, so that years are summed from few rows. */
export const accountMonths = sqliteTable(
  'account_months',
  {
    companyId: companyId(),
    account: text().$type<Account>().notNull(),
    month: text().notNull(),
    branchId: branchId(),
    source: text().$type<EntrySource>().notNull(),
    debit: integer().notNull(),
    credit: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.companyId, table.account, table.month, table.branchId, table.source],
    }),
  ],
);

/** Expenses less reversals, before VAT, summed as they are posted. */
export const expenseMonths = sqliteTable(
  'expense_months',
  {
    companyId: companyId(),
    month: text().notNull(),
    branchId: branchId(),
    category: text().notNull(),
    net: integer().notNull(),
    /** The part of `net` on which VAT was paid. */
    taxedNet: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.month, table.branchId, table.category] }),
  ],
);

/** What was sold, bought and returned in each tax category, summed as it is posted. */
export const taxTotals = sqliteTable(
  'tax_totals',
  {
    companyId: companyId(),
    date: text().notNull(),
    branchId: branchId(),
    kind: text().$type<DocumentKind>().notNull(),
    category: text().$type<TaxCategory>().notNull(),
    net: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.companyId, table.date, table.branchId, table.kind, table.category],
    }),
  ],
);

/** What remains on each branch's open items, which a voucher of another branch can settle. */
export const openTotals = sqliteTable(
  'open_totals',
  {
    companyId: companyId(),
    branchId: branchId(),
    partyKind: text().$type<PartyKind>().notNull(),
    remaining: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.branchId, table.partyKind] })],
);

export const counters = sqliteTable(
  'counters',
  { companyId: companyId(), series: text().notNull(), last: integer().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.series] })],
);
