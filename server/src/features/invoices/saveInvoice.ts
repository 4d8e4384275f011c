import type { Invoice, InvoiceInput } from '@mizan/domain/api/invoices';
import { requireFittingPayments } from '@mizan/domain/payments';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { composeDocument, type NewDocument } from '../documents/composeDocument';
import { deleteEarlierDraft, insertDocument } from '../documents/storeDocument';
import { issueInvoice } from './issueInvoice';
import { linkToOrder } from './linkToOrder';
import { saleHeld } from './notices';
import { getInvoice } from './queries';

export function saveInvoice(context: Context, input: InvoiceInput): Invoice {
  const draft = composeInvoice(context, input);

  if (input.status === 'issued') issueInvoice(context, draft, input.overrideStock);
  else if (input.sendToOwner) holdForOwner(context, draft);
  else insertDocument(context, draft);

  return getInvoice(context, draft.id);
}

function composeInvoice(context: Context, input: InvoiceInput): NewDocument {
  const earlier = deleteEarlierDraft(context, 'invoice', input.id);
  const orderId = input.orderId ?? earlier?.orderId;
  const composeAt = (at: string | undefined): NewDocument =>
    linkToOrder(context, composeDocument(context, 'invoice', input, at), orderId);
  if (!earlier?.heldForOwner) return composeAt(input.soldAt);

  // A held sale has already happened at the counter, so it keeps its time and its seller.
  return { ...composeAt(earlier.at), heldForOwner: true, createdBy: earlier.createdBy };
}

function holdForOwner(context: Context, draft: NewDocument): void {
  requireFittingPayments(draft);
  insertDocument(context, { ...draft, heldForOwner: true });
  notify(context, saleHeld(context, draft));
}
