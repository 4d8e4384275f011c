import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { companyId } from './companies';
import { documents } from './documents';

/** The number and date that the supplier gave a bill. */
export const supplierReferences = sqliteTable(
  'supplier_references',
  {
    billId: text()
      .primaryKey()
      .references(() => documents.id, { onDelete: 'cascade' }),
    companyId: companyId(),
    number: text(),
    /** The number as it is compared, whatever its case or kind of digits. */
    numberKey: text(),
    date: text(),
  },
  (table) => [index('supplier_references_number').on(table.companyId, table.numberKey)],
);
