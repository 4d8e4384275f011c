import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branches, companyId, userId } from './companies';

export const events = sqliteTable(
  'events',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: text().references(() => branches.id),
    title: text().notNull(),
    /** Both in UTC, so that they compare as text. */
    start: text().notNull(),
    end: text().notNull(),
    attendeeIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    reminderMin: integer(),
    deleted: flag(),
    searchText: text().notNull(),
    createdBy: userId(),
  },
  (table) => [index('events_time').on(table.companyId, table.start, table.end)],
);
