import type { InferType } from 'yup';
import type { Day } from '../days';
import { limits } from '../limits';
import { amount, choice, day, flag, text } from './fields';
import { invoiceInputSchema } from './invoices';
import type { ReturnableDocument } from './returns';

/** What is copied from the supplier's own paper. */
export const supplierFields = {
  supplierNumber: text(limits.codeLength).nullable(),
  supplierDate: day.nullable(),
  /** Takes the place of the calculated VAT. */
  printedVat: amount.nullable(),
};

/** A bill is sent as an invoice is: `soldAt` dates it, and `overrideStock` changes nothing. */
export const billInputSchema = invoiceInputSchema.omit(['status', 'orderId', 'sendToOwner']).shape({
  ...supplierFields,
  status: choice(['draft', 'received']).required('required'),
  /** Receive it although another bill from this supplier has the same number. */
  allowRepeatedNumber: flag,
});
export type BillInput = InferType<typeof billInputSchema>;

export interface Bill extends ReturnableDocument {
  supplierNumber: string | null;
  supplierDate: Day | null;
}
