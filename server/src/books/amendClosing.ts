import type { Payment } from '@mizan/domain/api/documents';
import { paidWith } from '@mizan/domain/payments';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { drawerClosings } from '../db/schema/drawerClosings';
import { openDayFrom } from './dating';
import { credit, debit, postEntry } from './journal';

const closedSince = prepared((db) =>
  db
    .select()
    .from(drawerClosings)
    .where(and(eq(drawerClosings.branchId, param('branchId')), gt(drawerClosings.at, param('at'))))
    .orderBy(drawerClosings.at, drawerClosings.seq),
);

/**
 * A record may sync after a later closing, which took its cash for a difference. Left so, the next
 * closing would be out by as much the other way. Money paid out is a negative amount.
 */
export function amendClosingAfter(
  context: Context,
  { branchId, at }: { branchId: string; at: string },
  payments: Payment[],
): void {
  const cash = paidWith('cash', payments);
  const closing = cash !== 0 && closedSince(context.db).get({ branchId, at });
  if (!closing) return;

  context.db
    .update(drawerClosings)
    .set({ expected: closing.expected + cash, syncedLate: closing.syncedLate + cash })
    .where(eq(drawerClosings.id, closing.id))
    .run();
  postEntry(context, 'drawerClosing', { ...closing, date: openDayFrom(context, closing.date) }, [
    debit('expenses', cash),
    credit('cash', cash),
  ]);
}
