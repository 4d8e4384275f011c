import type { VoucherType } from '@mizan/domain/api/vouchers';
import { negate } from '@mizan/domain/money';
import { allocate } from '../../books/allocations';
import { addOpenItem, findOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { recordPayments } from '../documents/putOnAccount';
import type { NewReturn } from './composeReturn';

/** Lowers the party's balance, counts toward the original's `paid`, and makes a voucher of a refund. */
export function takeOffAccount(
  context: Context,
  note: NewReturn,
  partyId: string,
  refundType: VoucherType,
): void {
  addOpenItem(context, { ...note, partyId, amount: negate(note.total) });
  settleOriginal(context, note.id, note.originalId);
  recordPayments(context, note, partyId, refundType);
}

/** Sets as much of a return's credit against its original as both have left. */
export function settleOriginal(context: Context, returnId: string, originalId: string): void {
  const amount = Math.min(
    Math.abs(findOpenItem(context, returnId).remaining),
    findOpenItem(context, originalId).remaining,
  );
  if (amount > 0) allocate(context, returnId, { documentId: originalId, amount }, context.today);
}
