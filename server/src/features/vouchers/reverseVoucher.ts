import type { ReversalInput } from '@mizan/domain/api/reversals';
import type { Voucher } from '@mizan/domain/api/vouchers';
import { canReverse } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { dateRecord } from '../../books/dating';
import { postReversal } from '../../books/journal';
import { findOpenItem } from '../../books/openItems';
import { reverseOpenItem } from '../../books/reversals';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { vouchers } from '../../db/schema/vouchers';
import { requirePermission } from '../../db/scope';
import { getParty } from '../parties/queries';
import { voucherReversed } from './notices';
import { getVoucher } from './queries';
import { entryLinesOf } from './recordVoucher';

export function reverseVoucher(context: Context, { reason }: ReversalInput, id: string): Voucher {
  requirePermission(context, canReverse);
  const voucher = getVoucher(context, id);
  if (voucher.reversedOn) throw new Refusal('alreadyReversed');

  const { date } = dateRecord(context);
  context.db
    .update(vouchers)
    .set({ reversedOn: date, reversalReason: reason })
    .where(eq(vouchers.id, id))
    .run();

  const lines = entryLinesOf(voucher, getParty(context, voucher.partyId).kind);
  postReversal(context, voucher.type, { ...voucher, date }, lines);
  reverseOpenItem(context, findOpenItem(context, id), date);

  notify(context, voucherReversed(context, voucher, reason));
  return getVoucher(context, id);
}
