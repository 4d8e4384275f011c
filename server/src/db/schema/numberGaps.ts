import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { companyId } from './companies';

/** Numbers that were handed out to records which a restored backup does not hold. */
export const numberGaps = sqliteTable(
  'number_gaps',
  {
    companyId: companyId(),
    series: text().notNull(),
    first: integer().notNull(),
    last: integer().notNull(),
    restoredAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.series, table.first] })],
);
