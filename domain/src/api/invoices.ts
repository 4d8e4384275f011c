import type { InferType } from 'yup';
import { documentInputSchema } from './documents';
import { choice, flag, id, instant } from './fields';
import type { ReturnableDocument } from './returns';

export const invoiceInputSchema = documentInputSchema.shape({
  status: choice(['draft', 'issued']).required('required'),
  overrideStock: flag,
  soldAt: instant,
  /** The website order that this bills. A draft keeps it when saved again. */
  orderId: id.nullable(),
  /** With a draft: keep its payments and time, and ask the owner to issue it. */
  sendToOwner: flag,
});
export type InvoiceInput = InferType<typeof invoiceInputSchema>;

export interface Invoice extends ReturnableDocument {
  issuedAt: string | null;
}
