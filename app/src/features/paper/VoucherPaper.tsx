import type { ReactNode } from 'react';
import type { EntryOf } from '../../data/outbox';
import { PaperButtons } from './PaperButtons';
import { voucherSheet, type PrintedVoucher } from './voucherSheet';

export function VoucherPaper({ voucher }: { voucher: PrintedVoucher }): ReactNode {
  return <PaperButtons layOut={(issuer) => voucherSheet(voucher, issuer)} />;
}

export function QueuedVoucherPaper({ entry }: { entry: EntryOf<'voucher'> }): ReactNode {
  // What it settles is left out, since the server may still refuse that.
  const { allocations, at = entry.madeAt, ...voucher } = entry.body;
  return <VoucherPaper voucher={{ ...voucher, at, partyName: entry.title }} />;
}
