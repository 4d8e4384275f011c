import type { VoucherType } from '@mizan/domain/api/vouchers';
import { addOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { recordVoucher } from '../vouchers/recordVoucher';
import type { NewDocument } from './composeDocument';

/** Adds the total to the party's balance, and makes a voucher of each payment from the editor. */
export function putOnAccount(
  context: Context,
  document: NewDocument,
  partyId: string,
  type: VoucherType,
): void {
  const { id: documentId, branchId, at } = document;
  addOpenItem(context, { ...document, partyId, amount: document.total });

  for (const { method, amount } of document.payments) {
    recordVoucher(context, {
      type,
      branchId,
      partyId,
      method,
      amount,
      at,
      allocations: [{ documentId, amount }],
    });
  }
}
