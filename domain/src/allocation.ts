import type { OpenItem } from './api/openItems';
import type { AllocationInput } from './api/vouchers';

type Payable = Pick<OpenItem, 'id' | 'date' | 'number' | 'remaining'>;

export function allocateOldestFirst(amount: number, items: readonly Payable[]): AllocationInput[] {
  return allocateInOrder(amount, [...items].sort(oldestFirst));
}

export function allocateInOrder(amount: number, items: readonly Payable[]): AllocationInput[] {
  const allocations: AllocationInput[] = [];
  let left = amount;
  for (const item of items) {
    if (left <= 0) break;
    const share = Math.min(left, Math.abs(item.remaining));
    allocations.push({ documentId: item.id, amount: share });
    left -= share;
  }
  return allocations;
}

/** Within a day, a sale that has no number yet comes after those that have one. */
export function oldestFirst(first: Payable, second: Payable): number {
  const placeOf = (item: Payable): number => item.number ?? Number.MAX_SAFE_INTEGER;
  return first.date.localeCompare(second.date) || placeOf(first) - placeOf(second);
}
