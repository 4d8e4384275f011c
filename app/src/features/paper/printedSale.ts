import type { DocumentLine, DocumentSummary, TradeDocument } from '@mizan/domain/api/documents';

export type PrintedLine = Omit<DocumentLine, 'position' | 'productId' | 'isService'>;

/** What paper shows of an invoice or a credit note. A queued sale has this much too. */
export interface PrintedSale extends Pick<
  TradeDocument,
  | 'kind'
  | 'number'
  | 'status'
  | 'branchId'
  | 'company'
  | 'party'
  | 'at'
  | 'dueDate'
  | 'vatRate'
  | 'pricesIncludeVat'
  | 'subtotal'
  | 'vat'
  | 'total'
  | 'paid'
  | 'payments'
  | 'note'
  | 'eInvoice'
> {
  lines: PrintedLine[];
  /** A credit note's invoice. */
  original?: Pick<DocumentSummary, 'number' | 'date'>;
  /** An invoice's credit notes. */
  returns?: DocumentSummary[];
}
