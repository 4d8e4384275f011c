import { array, type AnyObject, type ArraySchema, type InferType, type ISchema } from 'yup';
import { paymentMethods } from '../accounts';
import type { Day } from '../days';
import { documentStatuses, type DocumentKind, type DocumentStatus } from '../documentStatus';
import { limits } from '../limits';
import { valueOf } from '../money';
import type { StockLine } from '../stock';
import type { LineShare, PricedLine, Totals } from '../totals';
import type { Address } from './address';
import type { EInvoice } from './eInvoicing';
import {
  amount,
  choice,
  day,
  exactly,
  flag,
  id,
  note,
  positiveAmount,
  quantity,
  rate,
  requiredId,
} from './fields';
import { listQuerySchema } from './paging';

function fitsLine(discount: number, line: { qty: number; unitPrice: number }): boolean {
  // A quantity or price that is no integer gets a message of its own.
  if (!Number.isSafeInteger(line.qty) || !Number.isSafeInteger(line.unitPrice)) return true;
  return discount <= valueOf(line.qty, line.unitPrice);
}

export const lineInputSchema = exactly({
  productId: requiredId,
  qty: quantity.required('required'),
  unitPrice: amount.required('required'),
  discount: amount.test(
    'discount',
    'discountTooLarge',
    (discount, { parent }) => !discount || fitsLine(discount, parent),
  ),
});
export type LineInput = InferType<typeof lineInputSchema>;

export function linesOf<Line>(line: ISchema<Line>): ArraySchema<Line[], AnyObject> {
  return array(line).required('noLines').min(1, 'noLines').max(limits.lines, 'tooMany');
}

export const paymentSchema = exactly({
  method: choice(paymentMethods).required('required'),
  amount: positiveAmount.required('required'),
});
export type Payment = InferType<typeof paymentSchema>;

/** What invoices and bills have in common. */
export const documentInputSchema = exactly({
  /** The id of a draft replaces that draft. */
  id,
  branchId: requiredId,
  partyId: id.nullable(),
  lines: linesOf(lineInputSchema),
  payments: array(paymentSchema).max(limits.payments, 'tooMany'),
  vatRate: rate,
  pricesIncludeVat: flag,
  dueDate: day.nullable(),
  note,
});
export type DocumentInput = InferType<typeof documentInputSchema>;

export const documentQuerySchema = listQuerySchema.shape({
  status: choice([...documentStatuses, 'unpaid', 'held']),
  branchId: id,
  partyId: id,
  from: day,
  to: day,
});
export type DocumentQuery = InferType<typeof documentQuerySchema>;

/** The company or the party, as it stood when the document was written. */
export interface Trader {
  name: string;
  taxNo: string | null;
  registrationNumber: string | null;
  address: Address | null;
}

export interface DocumentLine extends PricedLine, StockLine, LineShare {
  position: number;
  sku: string;
  name: string;
  unit: string;
  exemptionReason: string | null;
}

export interface DocumentSummary {
  id: string;
  kind: DocumentKind;
  /** Null for a draft. */
  number: number | null;
  status: DocumentStatus;
  heldForOwner: boolean;
  branchId: string;
  partyId: string | null;
  party: Trader | null;
  date: Day;
  dueDate: Day | null;
  subtotal: number;
  vat: number;
  total: number;
  paid: number;
}

export interface TradeDocument extends DocumentSummary, Totals {
  company: Trader;
  lines: DocumentLine[];
  /** What was paid in the editor. Later vouchers are not among these. */
  payments: Payment[];
  vatRate: number;
  pricesIncludeVat: boolean;
  note: string;
  /** When it was made, which for an offline sale is before it reached the server. */
  at: string;
  /** Made on a day that was locked by the time it arrived, so dated on the first open day. */
  postedLate: boolean;
  /** For a credit note or supplier return, the document that it returns from. */
  originalId: string | null;
  /** For an invoice, the website order that it bills. */
  orderId: string | null;
  createdBy: string;
  /** On the invoices and credit notes that a company issues after joining e-invoicing. */
  eInvoice?: EInvoice;
}
