import type { DocumentLine, TradeDocument } from '@mizan/domain/api/documents';

export type TaxLine = Omit<DocumentLine, 'position' | 'productId' | 'unit' | 'isService'>;

/** What the XML tells of a document. Debit notes are made only as trials, on joining. */
export interface TaxDocument extends Pick<
  TradeDocument,
  | 'number'
  | 'at'
  | 'company'
  | 'party'
  | 'payments'
  | 'vatRate'
  | 'pricesIncludeVat'
  | 'subtotal'
  | 'vat'
  | 'total'
> {
  kind: 'invoice' | 'creditNote' | 'debitNote';
  lines: TaxLine[];
  /** For a note: the invoice that it changes, and why. */
  amends?: { number: number | null; at: string; reason: string };
}

/** A document's place in its unit's chain. */
export interface Link {
  uuid: string;
  counter: number;
  previousHash: string;
}
