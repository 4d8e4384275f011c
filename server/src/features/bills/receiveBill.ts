import { sumOf } from '@mizan/domain/money';
import { requireFittingPayments } from '@mizan/domain/payments';
import { credit, debit, postEntry } from '../../books/journal';
import { putInStock, type MoveCause } from '../../books/stock';
import type { Context } from '../../context';
import type { NewDocument } from '../documents/composeDocument';
import { owedOrPaid, putOnAccount } from '../documents/putOnAccount';
import { insertDocument, numberDocument } from '../documents/storeDocument';

export function receiveBill(context: Context, draft: NewDocument): void {
  requireFittingPayments(draft);

  const bill = numberDocument(context, draft);
  // A company that is not registered cannot claim the VAT back, so it is part of the cost.
  const lines = bill.lines.map((line) => ({
    ...line,
    cost: context.company.vatRegistered ? line.net : line.net + line.vat,
  }));
  const cost = sumOf(lines, (line) => line.cost);
  insertDocument(context, { ...bill, lines });

  const delivery: MoveCause = { ...bill, reason: 'purchase', source: 'bill' };
  let stocked = 0;
  for (const line of lines) {
    if (!line.isService) {
      stocked += putInStock(context, delivery, line.productId, line.qty, line.cost);
    }
  }

  postEntry(context, 'bill', bill, [
    debit('inventory', stocked),
    // Services, and the true cost of units that were sold before they arrived.
    debit('costOfGoods', cost - stocked),
    debit('vatPaid', bill.total - cost),
    ...owedOrPaid(bill, credit, 'payables'),
  ]);
  if (bill.partyId) putOnAccount(context, bill, bill.partyId, 'payment');
}
