import type { OpenItem } from '@mizan/domain/api/openItems';
import type { CreditAllocation } from '@mizan/domain/api/vouchers';
import { allocate } from '../../books/allocations';
import { dateRecord } from '../../books/dating';
import { findOpenItem, toOpenItem } from '../../books/openItems';
import type { Context } from '../../context';

/** No money moves, so nothing is posted and the party's balance stays as it is. */
export function allocateCredit(
  context: Context,
  { creditId, allocations }: CreditAllocation,
): OpenItem {
  const { date } = dateRecord(context);
  for (const allocation of allocations) allocate(context, creditId, allocation, date);
  return toOpenItem(findOpenItem(context, creditId));
}
