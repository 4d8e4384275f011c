import type { Invoice } from '@mizan/domain/api/invoices';
import type { Context } from '../../context';
import { getReturnable } from '../documents/queries';

export function getInvoice(context: Context, id: string): Invoice {
  const invoice = getReturnable(context, 'invoice', id);
  return {
    ...invoice,
    issuedAt: invoice.status === 'draft' ? null : invoice.at,
  };
}
