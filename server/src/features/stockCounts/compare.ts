import type { StockCountLine } from '@mizan/domain/api/stockCounts';
import { and, eq, gt } from 'drizzle-orm';
import { stockLevelOf } from '../../books/stock';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { stockMoves } from '../../db/schema/products';
import { stockCountLines, stockCounts } from '../../db/schema/stockCounts';
import { sum } from '../../db/sql';
import { findProduct } from '../products/queries';
import { valueOfCorrection } from '../stock/correctStock';

/** One product in one branch, at one instant. */
type Moment = { productId: string; branchId: string; at: string };

const movedSince = prepared((db) =>
  db
    .select({ qty: sum(stockMoves.qty) })
    .from(stockMoves)
    .where(
      and(
        eq(stockMoves.productId, param('productId')),
        eq(stockMoves.branchId, param('branchId')),
        gt(stockMoves.at, param('at')),
      ),
    ),
);

const approvedSince = prepared((db) =>
  db
    .select({
      countId: stockCounts.id,
      decidedOn: stockCounts.decidedOn,
      countedAt: stockCountLines.countedAt,
    })
    .from(stockCounts)
    .innerJoin(stockCountLines, eq(stockCountLines.countId, stockCounts.id))
    .where(
      and(
        eq(stockCounts.branchId, param('branchId')),
        // Follows from the line's time, but lets the index pass over every older count.
        gt(stockCounts.at, param('at')),
        eq(stockCounts.status, 'approved'),
        eq(stockCountLines.productId, param('productId')),
        gt(stockCountLines.countedAt, param('at')),
      ),
    )
    .orderBy(stockCountLines.isOutdated, stockCountLines.countedAt),
);

/** The approved count that was the first to see the shelf after that moment. */
export function findCountAfter(
  { db }: Context,
  moment: Moment,
): { countId: string; decidedOn: string | null; countedAt: string } | undefined {
  return approvedSince(db).get(moment);
}

/**
 * Compares a line with the books as of the moment that it was counted. Moves go by when they
 * happened and not by when they synced, so selling during a count changes nothing.
 */
export function compareWithBooks(
  context: Context,
  branchId: string,
  line: StockCountLine,
): Required<StockCountLine> {
  const { productId, counted, countedAt } = line;
  const moment = { productId, branchId, at: countedAt };
  const product = findProduct(context, productId);
  if (product.isService || findCountAfter(context, moment)) {
    return { ...line, difference: 0, value: 0, isOutdated: true };
  }

  const level = stockLevelOf(context, productId, branchId);
  const expected = (level ?? 0) - (movedSince(context.db).get(moment)?.qty ?? 0);
  const difference = counted - expected;
  const value = valueOfCorrection(product, { qty: difference, isOpening: level === undefined });
  return { ...line, difference, value, isOutdated: false };
}
