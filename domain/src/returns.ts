import { paymentMethods, type PaymentMethod } from './accounts';
import type { Payment } from './api/documents';
import type { ReturnableLine, ReturnLineInput } from './api/returns';
import type { Settlement } from './api/vouchers';
import { prorate, shareOut, sumOf, valueOf } from './money';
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

interface Original {
  lines: readonly ReturnableLine[];
  pricesIncludeVat: boolean;
}

/** Prices what comes back as the original did. A line that is asked for twice is summed first. */
export function calculateReturn(
  original: Original,
  wanted: readonly ReturnLineInput[],
): Totals & { lines: ReturnableLine[] } {
  const quantities = new Map<number, number>();
  for (const [index, { position, qty }] of wanted.entries()) {
    const line = original.lines[position];
    const sum = (quantities.get(position) ?? 0) + qty;
    if (!line) throw new Refusal('invalidInput', { [`lines[${index}].position`]: 'invalid' });
    if (sum > unreturnedQty(line))
      throw new Refusal('exceedsUnreturned', { [`lines[${index}].qty`]: 'exceedsUnreturned' });
    quantities.set(position, sum);
  }

  return addUpLines(
    original.lines.flatMap((line) => {
      const qty = quantities.get(line.position);
      return qty ? [partOfLine(line, qty, original.pricesIncludeVat)] : [];
    }),
  );
}

function partOfLine(line: ReturnableLine, qty: number, pricesIncludeVat: boolean): ReturnableLine {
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
  const sumBy = (payments: Payment[], method: PaymentMethod): number =>
    sumOf(payments, (payment) => (payment.method === method ? payment.amount : 0));
  const shares = shareOut(
    amount,
    paymentMethods.map((method) => Math.max(sumBy(paid, method) - sumBy(refunded, method), 0)),
  );
  return paymentMethods
    .map((method, index) => ({ method, amount: shares[index] ?? 0 }))
    .filter((refund) => refund.amount > 0);
}

/** A reversed voucher settles nothing any more, so it is not among the settlements. */
export function includesVoucher(settlements: readonly Settlement[]): boolean {
  return settlements.some(({ kind }) => kind === 'receipt' || kind === 'payment');
}
