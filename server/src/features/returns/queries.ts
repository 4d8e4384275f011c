import type { ReturnKind, ReturnNote } from '@mizan/domain/api/returns';
import { settlementsOf } from '../../books/allocations';
import type { Context } from '../../context';
import { findDocument, getDocument, toSummary } from '../documents/queries';
import { eInvoiceOf } from '../eInvoicing/queries';

const originalKindOf = { creditNote: 'invoice', supplierReturn: 'bill' } as const;

export function getReturn(context: Context, kind: ReturnKind, id: string): ReturnNote {
  const note = getDocument(context, kind, id);
  if (!note.originalId) throw new Error(`The return ${id} has no original`);
  return {
    ...note,
    eInvoice: eInvoiceOf(context, id),
    original: toSummary(findDocument(context, originalKindOf[kind], note.originalId)),
    settlements: settlementsOf(context, note),
  };
}
