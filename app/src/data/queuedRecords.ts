import type { ExpenseInput } from '@mizan/domain/api/expenses';
import type { InvoiceInput } from '@mizan/domain/api/invoices';
import type { PartyInput } from '@mizan/domain/api/parties';
import type { VoucherInput } from '@mizan/domain/api/vouchers';
import type { Bytes } from '../device/Files';

interface Queued<Kind, Body> {
  kind: Kind;
  body: Body & { id: string };
  /** What a list shows for it until the server has it. */
  title: string;
  amount: number | null;
  /** An expense's newly picked photo. Left out, the entry keeps the one that it has. */
  photo?: Bytes;
}

/** The records that can be made with no connection. */
export type QueuedRecord =
  | Queued<'invoice', InvoiceInput>
  | Queued<'voucher', VoucherInput>
  | Queued<'expense', ExpenseInput>
  | Queued<'party', PartyInput>;

export type QueuedKind = QueuedRecord['kind'];

export const pathOfKind: Record<QueuedKind, string> = {
  invoice: '/invoices',
  voucher: '/vouchers',
  expense: '/expenses',
  party: '/parties',
};

/** The one kind of record that can be saved again once the server has it. */
export function isDraft(record: QueuedRecord): boolean {
  return record.kind === 'invoice' && record.body.status === 'draft';
}

/** The records that must reach the server first, if they are queued too. */
export function dependenciesOf(record: QueuedRecord): string[] {
  switch (record.kind) {
    case 'invoice':
      return record.body.partyId ? [record.body.partyId] : [];
    case 'voucher':
      return [
        record.body.partyId,
        ...(record.body.allocations ?? []).map(({ documentId }) => documentId),
      ];
    case 'expense':
    case 'party':
      return [];
  }
}
