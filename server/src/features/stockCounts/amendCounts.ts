import type { StockLine } from '@mizan/domain/stock';
import { openDayFrom } from '../../books/dating';
import type { Context } from '../../context';
import { findCountAfter } from './compare';
import { postDifferences } from './postDifferences';

interface Sale {
  branchId: string;
  at: string;
  lines: StockLine[];
}

/**
 * A sale may sync after a later count was approved. That count took the sold goods for missing,
 * so it gives them back before the sale takes them.
 */
export function amendCountsAfter(context: Context, { branchId, at, lines }: Sale): void {
  for (const { productId, qty, isService } of lines) {
    const found = !isService && findCountAfter(context, { productId, branchId, at });
    if (!found) continue;

    const date = openDayFrom(context, found.decidedOn ?? context.today);
    postDifferences(context, { id: found.countId, branchId, date }, [
      { productId, countedAt: found.countedAt, difference: qty },
    ]);
  }
}
