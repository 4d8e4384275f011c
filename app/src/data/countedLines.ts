import type { Product } from '@mizan/domain/api/products';
import { readRecords, type LocalDatabase } from './localDatabase';

export interface CountedLine extends Pick<Product, 'id' | 'name' | 'unit'> {
  /** As typed, so it is checked before sending. */
  qty: number | null;
  countedAt: string;
}

/** One user's unsent count of one branch. Like the queue, it outlives signing out. */
export interface UnsentCount {
  /** Latest first. */
  read(): Promise<CountedLine[]>;
  put(line: CountedLine): Promise<unknown>;
  remove(productId: string): Promise<unknown>;
  clear(): Promise<unknown>;
}

const OWN_LINES = 'counted_lines where user_id = ? and branch_id = ?';

export function openUnsentCount(
  database: LocalDatabase,
  userId: string,
  branchId: string,
): UnsentCount {
  const owner = [userId, branchId];
  return {
    read: () => readRecords(database, `select json from ${OWN_LINES} order by rowid desc`, owner),
    put: (line) =>
      database.run('insert or replace into counted_lines values (?, ?, ?, ?)', [
        ...owner,
        line.id,
        JSON.stringify(line),
      ]),
    remove: (productId) =>
      database.run(`delete from ${OWN_LINES} and product_id = ?`, [...owner, productId]),
    clear: () => database.run(`delete from ${OWN_LINES}`, owner),
  };
}
