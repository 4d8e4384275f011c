import type { InferType } from 'yup';
import { paymentMethods } from '../accounts';
import { limits } from '../limits';
import { linesOf, type DocumentLine, type DocumentSummary, type TradeDocument } from './documents';
import { choice, exactly, flag, id, integer, quantity, requiredText } from './fields';
import type { Settlement } from './vouchers';

export type ReturnKind = 'creditNote' | 'supplierReturn';

export const returnLineSchema = exactly({
  /** The line's position in the invoice or bill. */
  position: integer(0, limits.lines).required('required'),
  qty: quantity.required('required'),
});
export type ReturnLineInput = InferType<typeof returnLineSchema>;

export const voidInputSchema = exactly({
  reason: requiredText(limits.noteLength),
  /** For goods going back to a supplier, which the stock rule guards. */
  overrideStock: flag,
});
export type VoidInput = InferType<typeof voidInputSchema>;

export const returnInputSchema = voidInputSchema.shape({
  id,
  lines: linesOf(returnLineSchema),
  /** Without one, a party keeps any excess as credit, and cash goes back the way it came. */
  refundMethod: choice(paymentMethods).nullable(),
});
export type ReturnInput = InferType<typeof returnInputSchema>;

export interface ReturnableLine extends DocumentLine {
  returnedQty: number;
}

/** An invoice or a bill, with what has happened to it since it was numbered. */
export interface ReturnableDocument extends TradeDocument {
  lines: ReturnableLine[];
  returns: (DocumentSummary & { note: string })[];
  settlements: Settlement[];
}

/**
 * A credit note or a return to a supplier. Its `note` is the reason, its `payments` are what was
 * refunded with it, and its lines keep the positions that they have in the original.
 */
export interface ReturnNote extends TradeDocument {
  original: DocumentSummary;
  settlements: Settlement[];
}
