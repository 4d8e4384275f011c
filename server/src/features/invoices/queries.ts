import type { Invoice } from '@mizan/domain/api/invoices';
import type { Context } from '../../context';
import { getReturnable } from '../documents/queries';
import { eInvoiceOf } from '../eInvoicing/queries';

export function getInvoice(context: Context, id: string): Invoice {
  const invoice = getReturnable(context, 'invoice', id);
  return {
    ...invoice,
    eInvoice: eInvoiceOf(context, id),
    issuedAt: invoice.status === 'draft' ? null : invoice.at,
  };
}
