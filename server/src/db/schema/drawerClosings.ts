import type { DaySummary } from '@mizan/domain/api/drawerClosings';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence, total } from './columns';
import { branchId, companyId, userId } from './companies';

export const drawerClosings = sqliteTable(
  'drawer_closings',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    expected: integer().notNull(),
    counted: integer().notNull(),
    syncedLate: total(),
    day: text({ mode: 'json' }).$type<DaySummary>().notNull(),
    note: text().notNull(),
    searchText: text().notNull(),
    date: text().notNull(),
    at: text().notNull(),
    createdBy: userId(),
    createdByName: text().notNull(),
  },
  (table) => [
    index('drawer_closings_at').on(table.companyId, table.at),
    index('drawer_closings_branch').on(table.branchId, table.at),
  ],
);
