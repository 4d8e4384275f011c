import type { PaymentMethod } from './accounts';
import type { Payment } from './api/documents';
import type { DocumentKind } from './documentStatus';
import { sumOf } from './money';
import { Refusal } from './refusals';

interface PaidInEditor {
  kind?: DocumentKind;
  partyId?: string | null;
  total: number;
  payments: Payment[];
}

export function requireFittingPayments({ kind, partyId, total, payments }: PaidInEditor): void {
  const paid = sumOf(payments, (payment) => payment.amount);
  if (paid > total) throw new Refusal('paymentsExceedTotal');
  if (paid < total && !partyId) {
    throw new Refusal(kind === 'bill' ? 'cashPurchaseUnpaid' : 'cashSaleUnpaid');
  }
}

export function paidWith(method: PaymentMethod, payments: Payment[]): number {
  return sumOf(payments, (payment) => (payment.method === method ? payment.amount : 0));
}
