import type { OpenItem } from './api/openItems';
import type { AllocationInput } from './api/vouchers';

type Payable = Pick<OpenItem, 'id' | 'date' | 'number' | 'remaining'>;

export function allocateOldestFirst(amount: number, items: readonly Payable[]): AllocationInput[] {
  const allocations: AllocationInput[] = [];
  let left = amount;
  for (const item of [...items].sort(oldestFirst)) {
    if (left <= 0) break;
    const share = Math.min(left, Math.abs(item.remaining));
    allocations.push({ documentId: item.id, amount: share });
    left -= share;
  }
  return allocations;
}

export function oldestFirst(first: Payable, second: Payable): number {
  return first.date.localeCompare(second.date) || (first.number ?? 0) - (second.number ?? 0);
}
