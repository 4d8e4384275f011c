import type { Invoice } from '@mizan/domain/api/invoices';
import { settlementsOf } from '../../books/allocations';
import type { Context } from '../../context';
import { getDocument } from '../documents/queries';

export function getInvoice(context: Context, id: string): Invoice {
  const invoice = getDocument(context, 'invoice', id);
  const isIssued = invoice.status !== 'draft';
  return {
    ...invoice,
    issuedAt: isIssued ? invoice.at : null,
    settlements: isIssued && invoice.partyId ? settlementsOf(context, invoice) : [],
  };
}
