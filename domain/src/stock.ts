import { prorate, valueOf } from './money';

export interface StockLine {
  productId: string;
  qty: number;
  isService: boolean;
}

/** The stock rule: which products would go below zero, with repeated lines summed first. */
export function findShortProducts(
  lines: readonly StockLine[],
  availableOf: (productId: string) => number,
): string[] {
  const wanted = new Map<string, number>();
  for (const { productId, qty, isService } of lines) {
    if (!isService) wanted.set(productId, (wanted.get(productId) ?? 0) + qty);
  }
  return [...wanted].filter(([id, qty]) => qty > availableOf(id)).map(([id]) => id);
}

/** For one branch's quantity. A reorder level of zero means that the product has none. */
export function isLowStock(
  { reorderLevel, archived }: { reorderLevel: number; archived: boolean },
  qty: number,
): boolean {
  return !archived && reorderLevel > 0 && qty <= reorderLevel;
}

/** What the company holds of a product. The average is never stored, so it is never rounded. */
export interface Holding {
  stockQty: number;
  stockValue: number;
  cost: number;
}

export function valueAtAverage(holding: Holding, qty: number): number {
  if (holding.stockQty === 0) return valueOf(qty, holding.cost);
  return prorate(holding.stockValue, qty, holding.stockQty);
}

/**
 * How much the holding's value grows when goods worth `value` arrive. Units that were sold before
 * they arrived left at a guessed cost, so the growth can differ from `value`.
 */
export function valueAddedBy(holding: Holding, qty: number, value: number): number {
  if (holding.stockQty >= 0) return value;
  const qtyAfter = holding.stockQty + qty;
  const valueAfter =
    qtyAfter >= 0 ? prorate(value, qtyAfter, qty) : valueAtAverage(holding, qtyAfter);
  return valueAfter - holding.stockValue;
}
