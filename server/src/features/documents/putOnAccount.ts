import { accountOfMethod, type Account } from '@mizan/domain/accounts';
import type { VoucherType } from '@mizan/domain/api/vouchers';
import type { EntryLine } from '../../books/journal';
import { addOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { recordVoucher } from '../vouchers/recordVoucher';
import type { NewDocument } from './composeDocument';

/** With a party the total goes on account. With none it goes straight to where the money moved. */
export function owedOrPaid(
  { partyId, total, payments }: NewDocument,
  side: (account: Account, amount: number) => EntryLine,
  partyAccount: 'receivables' | 'payables',
): EntryLine[] {
  if (partyId) return [side(partyAccount, total)];
  return payments.map(({ method, amount }) => side(accountOfMethod[method], amount));
}

/** Adds the total to the party's balance, and makes a voucher of each payment from the editor. */
export function putOnAccount(
  context: Context,
  document: NewDocument,
  partyId: string,
  type: VoucherType,
): void {
  addOpenItem(context, { ...document, partyId, amount: document.total });
  recordPayments(context, document, partyId, type);
}

export function recordPayments(
  context: Context,
  { id: documentId, branchId, at, payments }: NewDocument,
  partyId: string,
  type: VoucherType,
): void {
  for (const { method, amount } of payments) {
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
