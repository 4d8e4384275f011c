import type { ReturnableDocument, ReturnInput } from '@mizan/domain/api/returns';
import { sumOf } from '@mizan/domain/money';
import { credit, debit, postEntry } from '../../books/journal';
import { requireStock, takeFromStock, type MoveCause } from '../../books/stock';
import type { Context } from '../../context';
import type { NewDocument } from '../documents/composeDocument';
import { owedOrPaid } from '../documents/putOnAccount';
import { insertDocument, numberDocument } from '../documents/storeDocument';
import { composeReturn } from './composeReturn';
import { takeOffAccount } from './takeOffAccount';

export function issueSupplierReturn(
  context: Context,
  bill: ReturnableDocument,
  input: ReturnInput,
): NewDocument {
  const draft = composeReturn(context, 'supplierReturn', bill, input);
  requireStock(context, draft.branchId, draft.lines, input.overrideStock);

  const note = numberDocument(context, draft);
  // The VAT goes back from where the bill put it, even if the company has registered since.
  const lines = note.lines.map((line) => {
    const vatWasCost = line.original.cost > line.original.net;
    return { ...line, cost: vatWasCost ? line.net + line.vat : line.net };
  });
  const cost = sumOf(lines, (line) => line.cost);
  insertDocument(context, { ...note, lines });

  const sending: MoveCause = { ...note, reason: 'purchase', source: 'supplierReturn' };
  let valueAtAverage = 0;
  for (const { productId, qty, isService } of lines) {
    if (!isService) valueAtAverage += takeFromStock(context, sending, productId, qty);
  }

  postEntry(context, 'supplierReturn', note, [
    ...owedOrPaid(note, debit, 'payables'),
    credit('vatPaid', note.total - cost),
    credit('inventory', valueAtAverage),
    // The supplier gives back the bill's price, while the goods leave at the average.
    credit('costOfGoods', cost - valueAtAverage),
  ]);
  if (note.partyId) takeOffAccount(context, note, note.partyId, 'receipt');
  return note;
}
