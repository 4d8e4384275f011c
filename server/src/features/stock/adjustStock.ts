import type { StockAdjustment, StockAdjustmentInput } from '@mizan/domain/api/stockAdjustments';
import { canAdjustStock } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { dateRecord } from '../../books/dating';
import { postEntry } from '../../books/journal';
import { requireStock, stockLevelOf, type MoveCause } from '../../books/stock';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { stockAdjustments } from '../../db/schema/products';
import { requireOpenBranch, requirePermission } from '../../db/scope';
import { findProduct } from '../products/queries';
import { correctStock } from './correctStock';

const insertAdjustment = preparedInsert(stockAdjustments);

export function adjustStock(context: Context, input: StockAdjustmentInput): StockAdjustment {
  const { id = newId(), productId, branchId, qty, reason } = input;
  requirePermission(context, canAdjustStock);
  requireOpenBranch(context, branchId);
  const product = findProduct(context, productId);
  if (product.isService) throw new Refusal('serviceHasNoStock');
  if (qty < 0) requireStock(context, branchId, [{ productId, qty: -qty, isService: false }]);

  const { date, at } = dateRecord(context);
  const isOpening = input.isOpening ?? stockLevelOf(context, productId, branchId) === undefined;
  const adjustment = { id, productId, branchId, qty, reason, isOpening, date };
  insertAdjustment(context.db, { ...adjustment, companyId: context.company.id });

  const cause: MoveCause = { id, branchId, date, at, reason: 'adjust', source: 'stockAdjustment' };
  postEntry(context, 'stockAdjustment', cause, correctStock(context, cause, product, adjustment));
  return adjustment;
}
