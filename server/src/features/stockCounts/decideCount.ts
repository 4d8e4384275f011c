import type { CountDecision, StockCount, StockCountLine } from '@mizan/domain/api/stockCounts';
import { canPostCounts } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, inArray } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { stockCountLines, stockCounts } from '../../db/schema/stockCounts';
import { requireOpenBranch, requirePermission } from '../../db/scope';
import { requireNoHeldSales } from '../readiness/queries';
import { countDecided } from './notices';
import { addToLine, postDifferences } from './postDifferences';
import { findCount, getCount, readLines } from './queries';

export function decideCount(context: Context, { status }: CountDecision, id: string): StockCount {
  const { db, actor, today } = context;
  requirePermission(context, canPostCounts);
  const count = findCount(context, id);
  if (count.status !== 'pending') throw new Refusal('countDecided');

  const { branchId } = count;
  const lines = readLines(context, count);
  if (status === 'approved') {
    requireOpenBranch(context, branchId);
    requireNoHeldSales(context, branchId);
    postDifferences(context, { id, branchId, date: today }, lines);
  } else {
    // A rejected count keeps the differences that its reviewer saw.
    for (const line of lines) addToLine(db).run({ ...line, countId: id });
  }
  markOutdated(context, id, lines);
  db.update(stockCounts)
    .set({ status, decidedOn: today, decidedByName: actor.displayName })
    .where(eq(stockCounts.id, id))
    .run();

  const decided = getCount(context, id);
  notify(context, countDecided(context, decided));
  return decided;
}

function markOutdated({ db }: Context, countId: string, lines: StockCountLine[]): void {
  const productIds = lines.filter((line) => line.isOutdated).map((line) => line.productId);
  db.update(stockCountLines)
    .set({ isOutdated: true })
    .where(
      and(eq(stockCountLines.countId, countId), inArray(stockCountLines.productId, productIds)),
    )
    .run();
}
