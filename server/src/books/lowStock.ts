import { QUANTITY_DECIMALS, toShortDecimalText } from '@mizan/domain/money';
import { isLowStock } from '@mizan/domain/stock';
import { eq, sql } from 'drizzle-orm';
import { exceptActor, listTeam, managersOf, orOwner } from '../changes/audience';
import { notify, type AddressedNotice } from '../changes/notify';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { stockLevels, type ProductRow } from '../db/schema/products';
import { requireCompanyBranch } from '../db/scope';

type Level = typeof stockLevels.$inferSelect;
type Reordered = Pick<ProductRow, 'name' | 'unit' | 'reorderLevel' | 'archived'>;

const setLowSince = prepared((db) =>
  db
    .update(stockLevels)
    .set({ lowSince: sql`${param('lowSince')}` })
    .where(eq(stockLevels.seq, param('seq'))),
);

/** Follows a move of `movedQty`. Only the move that crosses the reorder level is told of. */
export function watchLevel(
  context: Context,
  product: Reordered,
  level: Level,
  movedQty: number,
): void {
  const turnedLow = markLevel(context, product, level);
  if (turnedLow && movedQty < 0) notify(context, lowStockNotice(context, product, level));
}

/** Follows a change to the product itself: a new reorder level, archiving or restoring. */
export function markLevelsOf(context: Context, product: ProductRow): void {
  const levels = context.db.select().from(stockLevels).where(eq(stockLevels.productId, product.id));
  for (const level of levels.all()) markLevel(context, product, level);
}

/** Answers whether the level has just turned low. */
function markLevel({ db, now }: Context, product: Reordered, level: Level): boolean {
  const isLow = isLowStock(product, level.qty);
  if (isLow === (level.lowSince !== null)) return false;
  setLowSince(db).run({ seq: level.seq, lowSince: isLow ? now.toISOString() : null });
  return isLow;
}

function lowStockNotice(context: Context, product: Reordered, level: Level): AddressedNotice {
  const managers = managersOf(listTeam(context), [level.branchId]);
  const branch = requireCompanyBranch(context, level.branchId);
  const left = `${toShortDecimalText(level.qty, QUANTITY_DECIMALS)} ${product.unit}`;
  return {
    to: exceptActor(context, orOwner(context, managers)),
    type: 'lowStock',
    title: `مخزون منخفض: ${product.name}`,
    body: level.qty > 0 ? `المتبقي في ${branch.name}: ${left}` : `نفد من ${branch.name}`,
    refType: 'product',
    refId: level.productId,
  };
}
