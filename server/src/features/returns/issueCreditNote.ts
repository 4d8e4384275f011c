import type { ReturnableDocument, ReturnInput } from '@mizan/domain/api/returns';
import { negate, sumOf } from '@mizan/domain/money';
import { returnedShare } from '@mizan/domain/returns';
import { credit, debit, postEntry } from '../../books/journal';
import { addToProductSales } from '../../books/productTotals';
import { putInStock, type MoveCause } from '../../books/stock';
import type { Context } from '../../context';
import type { NewDocument } from '../documents/composeDocument';
import { owedOrPaid } from '../documents/putOnAccount';
import { insertDocument, numberDocument } from '../documents/storeDocument';
import { queueECreditNote } from '../eInvoicing/queueEInvoice';
import { composeReturn } from './composeReturn';
import { takeOffAccount } from './takeOffAccount';

/** Every credit note is issued here, whether for a return or a void. */
export function issueCreditNote(
  context: Context,
  invoice: ReturnableDocument,
  input: ReturnInput,
): NewDocument {
  const note = numberDocument(context, composeReturn(context, 'creditNote', invoice, input));
  const lines = note.lines.map((line) => ({
    ...line,
    cost: returnedShare(line.original.cost, line.original, line.qty),
  }));
  insertDocument(context, { ...note, lines });

  const comeback: MoveCause = { ...note, reason: 'sale', source: 'creditNote' };
  const restockedLines = lines.map((line) => ({
    ...line,
    cost: line.isService ? 0 : putInStock(context, comeback, line.productId, line.qty, line.cost),
  }));
  const restocked = sumOf(restockedLines, (line) => line.cost);

  postEntry(context, 'creditNote', note, [
    debit('sales', note.subtotal),
    debit('vatCollected', note.vat),
    ...owedOrPaid(note, credit, 'receivables'),
    debit('inventory', restocked),
    credit('costOfGoods', restocked),
  ]);
  addToProductSales(
    context,
    note,
    restockedLines.map(({ productId, qty, net, cost }) => ({
      productId,
      qty: negate(qty),
      net: negate(net),
      cost: negate(cost),
    })),
  );
  if (note.partyId) takeOffAccount(context, note, note.partyId, 'payment');
  queueECreditNote(context, note);
  return note;
}
