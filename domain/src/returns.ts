import { paymentMethods } from './accounts';
import type { DocumentLine, Payment } from './api/documents';
import type { ReturnableLine, ReturnLineInput } from './api/returns';
import type { Settlement } from './api/vouchers';
import { prorate, shareOut, valueOf } from './money';
import { paidWith } from './payments';
import { Refusal } from './refusals';
import { addUpLines, type Totals } from './totals';

type Returned = Pick<ReturnableLine, 'qty' | 'returnedQty'>;

export function unreturnedQty(line: Returned): number {
  return line.qty - line.returnedQty;
}

export function allUnreturned(lines: readonly ReturnableLine[]): ReturnLineInput[] {
  return lines
    .map((line) => ({ position: line.position, qty: unreturnedQty(line) }))
    .filter(({ qty }) => qty > 0);
}

/** Prorates by all that has come back, less earlier returns, so that the parts add up to the whole. */
export function returnedShare(amount: number, line: Returned, qty: number): number {
  return (
    prorate(amount, line.returnedQty + qty, line.qty) - prorate(amount, line.returnedQty, line.qty)
  );
}

/** Prices what comes back as the original did. */
export function calculateReturn<Line extends ReturnableLine>(
  { lines, pricesIncludeVat }: { lines: readonly Line[]; pricesIncludeVat: boolean },
  wanted: readonly ReturnLineInput[],
): Totals & { lines: (DocumentLine & { original: Line })[] } {
  const seen = new Set<number>();
  return addUpLines(
    wanted.map(({ position, qty }, index) => {
      const original = lines[position];
      if (!original || seen.has(position)) {
        throw new Refusal('invalidInput', { [`lines[${index}].position`]: 'invalid' });
      }
      if (qty > unreturnedQty(original)) {
        throw new Refusal('exceedsUnreturned', { [`lines[${index}].qty`]: 'exceedsUnreturned' });
      }
      seen.add(position);
      return { ...partOfLine(original, qty, pricesIncludeVat), original };
    }),
  );
}

function partOfLine(line: ReturnableLine, qty: number, pricesIncludeVat: boolean): DocumentLine {
  const gross = returnedShare(line.net + line.vat, line, qty);
  const vat = returnedShare(line.vat, line, qty);
  const net = gross - vat;
  // The discount takes up the rounding, so that the line still reads quantity × price − discount.
  const discount = Math.max(valueOf(qty, line.unitPrice) - (pricesIncludeVat ? gross : net), 0);
  return { ...line, qty, discount, net, vat };
}

/** A return first settles what is outstanding on the original. This is what is left to give back. */
export function excessOf(returned: number, original: { total: number; paid: number }): number {
  return Math.max(returned - (original.total - original.paid), 0);
}

/** Shares a refund over the methods that were paid with, by what each has not yet given back. */
export function refundAsPaid(amount: number, paid: Payment[], refunded: Payment[]): Payment[] {
  const shares = shareOut(
    amount,
    paymentMethods.map((method) =>
      Math.max(paidWith(method, paid) - paidWith(method, refunded), 0),
    ),
  );
  return paymentMethods
    .map((method, index) => ({ method, amount: shares[index] ?? 0 }))
    .filter((refund) => refund.amount > 0);
}

/** A reversed voucher settles nothing any more, so it is not among the settlements. */
export function includesVoucher(settlements: readonly Settlement[]): boolean {
  return settlements.some(({ kind }) => kind === 'receipt' || kind === 'payment');
}
