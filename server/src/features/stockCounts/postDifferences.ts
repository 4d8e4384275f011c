import { accounts, type Account } from '@mizan/domain/accounts';
import type { StockCountLine } from '@mizan/domain/api/stockCounts';
import { sumOf } from '@mizan/domain/money';
import { and, eq, sql } from 'drizzle-orm';
import { debit, postEntry, type EntryLine, type PostedRecord } from '../../books/journal';
import { stockLevelOf, type MoveCause } from '../../books/stock';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { stockCountLines } from '../../db/schema/stockCounts';
import { findProduct } from '../products/queries';
import { correctStock } from '../stock/correctStock';

type Difference = Pick<StockCountLine, 'productId' | 'countedAt' | 'difference'>;

export const addToLine = prepared((db) =>
  db
    .update(stockCountLines)
    .set({
      difference: sql`${stockCountLines.difference} + ${param('difference')}`,
      value: sql`${stockCountLines.value} + ${param('value')}`,
    })
    .where(
      and(
        eq(stockCountLines.countId, param('countId')),
        eq(stockCountLines.productId, param('productId')),
      ),
    ),
);

/** Moves the stock, notes each difference on the count, and posts them all as one entry. */
export function postDifferences(context: Context, count: PostedRecord, lines: Difference[]): void {
  const entryLines = lines
    .filter((line) => line.difference !== 0)
    .flatMap((line) => moveByDifference(context, count, line));
  const netLines = accounts.map((account) => debit(account, netOn(entryLines, account)));
  postEntry(context, 'stockCount', count, netLines);
}

function moveByDifference(context: Context, count: PostedRecord, line: Difference): EntryLine[] {
  const { productId, countedAt, difference } = line;
  // Timed as the shelf was counted, so that a later count finds it already in the books.
  const cause: MoveCause = { ...count, at: countedAt, reason: 'adjust', source: 'stockCount' };
  const entryLines = correctStock(context, cause, findProduct(context, productId), {
    qty: difference,
    isOpening: stockLevelOf(context, productId, count.branchId) === undefined,
  });
  const value = netOn(entryLines, 'inventory');
  addToLine(context.db).run({ countId: count.id, productId, difference, value });
  return entryLines;
}

function netOn(lines: EntryLine[], account: Account): number {
  return sumOf(lines, (line) => (line.account === account ? line.amount : 0));
}
