import type { Address } from '@mizan/domain/api/address';
import type { CurrencyCode } from '@mizan/domain/currencies';
import type { Role } from '@mizan/domain/permissions';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { flag } from './columns';

export const companies = sqliteTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  timeZone: text().notNull(),
  ownerId: text().notNull(),
  vatRegistered: flag(),
  vatRate: integer().notNull(),
  pricesIncludeVat: flag(),
  legalName: text(),
  vatNumber: text(),
  registrationNumber: text(),
  address: text({ mode: 'json' }).$type<Address>(),
  eInvoicing: flag(),
  lockedThrough: text(),
  createdAt: text().notNull(),
  /** Part of every change cursor, so a new value makes phones rebuild their replicas. */
  replicaEpoch: text().notNull(),
});
export type CompanyRow = typeof companies.$inferSelect;
export const companyId = () =>
  text()
    .notNull()
    .references(() => companies.id);

export const branches = sqliteTable(
  'branches',
  { id: text().primaryKey(), companyId: companyId(), name: text().notNull(), archived: flag() },
  (table) => [index('branches_company').on(table.companyId)],
);
export const branchId = () =>
  text()
    .notNull()
    .references(() => branches.id);

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    companyId: companyId(),
    email: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    branchIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    isSupportAgent: flag(),
    active: flag(),
  },
  (table) => [
    index('users_company').on(table.companyId),
    uniqueIndex('users_active_email')
      .on(table.email)
      .where(sql`active = 1`),
  ],
);
export const userId = () =>
  text()
    .notNull()
    .references(() => users.id);
