import type { StockTransfer } from '@mizan/domain/api/stockTransfers';
import { negate } from '@mizan/domain/money';
import { canOverrideStock } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import {
  findShortProducts,
  valueAddedBy,
  valueAtAverage,
  type Holding,
  type StockLine,
} from '@mizan/domain/stock';
import { and, eq, sql } from 'drizzle-orm';
import { recordChange } from '../changes/recordChange';
import type { Context } from '../context';
import { param, prepared, preparedInsert } from '../db/prepared';
import { products, stockLevels, stockMoves } from '../db/schema/products';
import { requireInScope, requirePermission } from '../db/scope';
import type { PostedRecord } from './journal';
import { watchLevel } from './lowStock';
import { addToProductMoves } from './productTotals';
import { requirePostable } from './requirePostable';

/** The record that moves stock, and why it does. */
export type MoveCause = PostedRecord &
  Pick<typeof stockMoves.$inferSelect, 'reason' | 'source' | 'at'>;

const insertMove = preparedInsert(stockMoves);

const levelInBranch = prepared((db) =>
  db
    .select({ qty: stockLevels.qty })
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.productId, param('productId')),
        eq(stockLevels.branchId, param('branchId')),
      ),
    ),
);

const holdingOfProduct = prepared((db) =>
  db
    .select({
      companyId: products.companyId,
      stockQty: products.stockQty,
      stockValue: products.stockValue,
      cost: products.cost,
    })
    .from(products)
    .where(eq(products.id, param('productId'))),
);

const addToLevel = prepared((db) =>
  db
    .insert(stockLevels)
    .values({ productId: param('productId'), branchId: param('branchId'), qty: param('qty') })
    .onConflictDoUpdate({
      target: [stockLevels.productId, stockLevels.branchId],
      set: { qty: sql`qty + excluded.qty` },
    })
    .returning(),
);

const addToHolding = prepared((db) =>
  db
    .update(products)
    .set({
      stockQty: sql`${products.stockQty} + ${param('qty')}`,
      stockValue: sql`${products.stockValue} + ${param('value')}`,
    })
    .where(eq(products.id, param('productId')))
    .returning({
      name: products.name,
      unit: products.unit,
      reorderLevel: products.reorderLevel,
      archived: products.archived,
    }),
);

/** Undefined where the branch has never held the product. */
export function stockLevelOf(
  context: Context,
  productId: string,
  branchId: string,
): number | undefined {
  return levelInBranch(context.db).get({ productId, branchId })?.qty;
}

export function requireStock(
  context: Context,
  branchId: string,
  lines: StockLine[],
  override = false,
): void {
  const short = findShortProducts(
    lines,
    (productId) => stockLevelOf(context, productId, branchId) ?? 0,
  );
  if (short.length === 0) return;
  if (override) return requirePermission(context, canOverrideStock);

  const fields = lines.flatMap((line, index) =>
    short.includes(line.productId) ? [[`lines[${index}].qty`, 'insufficientStock']] : [],
  );
  throw new Refusal('insufficientStock', Object.fromEntries(fields));
}

/** Takes goods out at their average cost, and answers with that cost. */
export function takeFromStock(
  context: Context,
  cause: MoveCause,
  productId: string,
  qty: number,
): number {
  const cost = valueAtAverage(holdingOf(context, productId), qty);
  moveStock(context, cause, { productId, qty: negate(qty), value: negate(cost) });
  return cost;
}

/**
 * Puts in goods worth `value`, and answers with how much the stock's value grew. Any difference
 * between the two corrects the cost of goods already sold, and the caller posts it there.
 */
export function putInStock(
  context: Context,
  cause: MoveCause,
  productId: string,
  qty: number,
  value: number,
): number {
  const added = valueAddedBy(holdingOf(context, productId), qty, value);
  moveStock(context, cause, { productId, qty, value: added });
  return added;
}

/** The goods stay the company's, so their value does not move. */
export function moveBetweenBranches(
  context: Context,
  transfer: Pick<StockTransfer, 'id' | 'fromBranchId' | 'toBranchId' | 'date' | 'at'>,
  productId: string,
  qty: number,
): void {
  const { fromBranchId, toBranchId, ...record } = transfer;
  const out: MoveCause = {
    ...record,
    source: 'transfer',
    reason: 'transferOut',
    branchId: fromBranchId,
  };
  const into: MoveCause = { ...out, reason: 'transferIn', branchId: toBranchId };
  moveStock(context, out, { productId, qty: negate(qty), value: 0 });
  moveStock(context, into, { productId, qty, value: 0 });
}

function holdingOf(context: Context, productId: string): Holding {
  return requireInScope(context, holdingOfProduct(context.db).get({ productId }));
}

function moveStock(
  context: Context,
  cause: MoveCause,
  move: { productId: string; qty: number; value: number },
): void {
  const { db, company, actor } = context;
  const { id: refId, branchId, reason, source, date, at } = cause;
  requirePostable(move.value);
  const { productId, qty, value } = move;
  insertMove(db, {
    productId,
    qty,
    value,
    companyId: company.id,
    userId: actor.id,
    refId,
    branchId,
    reason,
    source,
    date,
    at,
  });
  addToProductMoves(context, cause, move);
  const level = addToLevel(db).get({ productId, branchId, qty });
  const product = addToHolding(db).get(move);
  watchLevel(context, product, level, qty);
  recordChange(context, 'product', productId);
}
