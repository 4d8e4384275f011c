import type { Day } from '../days';
import type { DocumentKind } from '../documentStatus';

export type OpenItemKind = DocumentKind | 'receipt' | 'payment' | 'openingBalance' | 'reversal';

/** One record's effect on a party's balance: a debt when positive, a credit when negative. */
export interface OpenItem {
  /** The id of the invoice, voucher or other record. */
  id: string;
  kind: OpenItemKind;
  number: number | null;
  partyId: string;
  branchId: string;
  date: Day;
  dueDate: Day | null;
  amount: number;
  /** The part of the amount that nothing has settled yet, with the same sign. */
  remaining: number;
}
