import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

/** The foreign keys say whether a row is used, so no kind of record can be overlooked. */
export function deleteIfUnused(
  db: Database,
  table: SQLiteTable & { id: SQLiteColumn },
  id: string,
): boolean {
  try {
    db.delete(table).where(eq(table.id, id)).run();
    return true;
  } catch (error) {
    if (String(error).includes('FOREIGN KEY constraint failed')) return false;
    throw error;
  }
}
