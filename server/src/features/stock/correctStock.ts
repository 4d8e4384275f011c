import { limits } from '@mizan/domain/limits';
import { valueOf } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { valueAtAverage, type Holding } from '@mizan/domain/stock';
import { credit, debit, type EntryLine } from '../../books/journal';
import { putInStock, takeFromStock, type MoveCause } from '../../books/stock';
import type { Context } from '../../context';

interface Correction {
  /** A gain when positive. */
  qty: number;
  /** Opening stock is the owner's equity, and so no profit. */
  isOpening: boolean;
}

export function valueOfCorrection(product: Holding, { qty, isOpening }: Correction): number {
  return isOpening && qty > 0 ? valueOf(qty, product.cost) : valueAtAverage(product, qty);
}

/** Moves stock that was neither bought nor sold, and answers with the lines to post for it. */
export function correctStock(
  context: Context,
  cause: MoveCause,
  product: Holding & { id: string },
  correction: Correction,
): EntryLine[] {
  const { qty, isOpening } = correction;
  const otherSide = isOpening ? 'equity' : 'costOfGoods';
  if (qty < 0) {
    const cost = takeFromStock(context, cause, product.id, -qty);
    return [debit(otherSide, cost), credit('inventory', cost)];
  }

  const value = valueOfCorrection(product, correction);
  if (value > limits.amount) throw new Refusal('totalTooLarge');
  const added = putInStock(context, cause, product.id, qty, value);
  return [debit('inventory', added), debit('costOfGoods', value - added), credit(otherSide, value)];
}
