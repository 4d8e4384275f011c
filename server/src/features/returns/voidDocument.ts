import type { Bill } from '@mizan/domain/api/bills';
import type { Invoice } from '@mizan/domain/api/invoices';
import type { ReturnableDocument, VoidInput } from '@mizan/domain/api/returns';
import { canVoid } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { allUnreturned, includesVoucher } from '@mizan/domain/returns';
import { eq } from 'drizzle-orm';
import { settlementsOf } from '../../books/allocations';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import { requirePermission } from '../../db/scope';
import { getBill } from '../bills/queries';
import { getReturnable } from '../documents/queries';
import { getInvoice } from '../invoices/queries';
import { requireReturnable } from './composeReturn';
import { issueCreditNote } from './issueCreditNote';
import { issueSupplierReturn } from './issueSupplierReturn';
import { documentVoided } from './notices';
import { settleOriginal } from './takeOffAccount';

export function voidInvoice(context: Context, input: VoidInput, id: string): Invoice {
  const invoice = getReturnable(context, 'invoice', id);
  requireVoidable(context, invoice);
  issueCreditNote(context, invoice, { ...input, lines: allUnreturned(invoice.lines) });
  markVoid(context, invoice, input.reason);
  return getInvoice(context, id);
}

export function voidBill(context: Context, input: VoidInput, id: string): Bill {
  const bill = getReturnable(context, 'bill', id);
  requireVoidable(context, bill);
  issueSupplierReturn(context, bill, { ...input, lines: allUnreturned(bill.lines) });
  markVoid(context, bill, input.reason);
  return getBill(context, id);
}

function requireVoidable(context: Context, document: ReturnableDocument): void {
  requirePermission(context, canVoid);
  requireReturnable(document);
  if (allUnreturned(document.lines).length === 0) throw new Refusal('allReturned');

  // The refund of an earlier return is as much this document's voucher as its payment is.
  const ofReturns = document.returns.flatMap((earlier) => settlementsOf(context, earlier));
  if (includesVoucher([...document.settlements, ...ofReturns])) throw new Refusal('hasVouchers');
}

function markVoid(context: Context, document: ReturnableDocument, reason: string): void {
  // A return from the time when a since reversed voucher stood was kept as credit.
  if (document.partyId) {
    for (const earlier of document.returns) settleOriginal(context, earlier.id, document.id);
  }
  context.db.update(documents).set({ status: 'void' }).where(eq(documents.id, document.id)).run();
  notify(context, documentVoided(context, document, reason));
}
