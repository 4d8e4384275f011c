import type { Payment } from './api/documents';
import { sumOf } from './money';
import { Refusal } from './refusals';

interface PaidInEditor {
  partyId?: string | null;
  total: number;
  payments: Payment[];
}

export function requireFittingPayments({ partyId, total, payments }: PaidInEditor): void {
  const paid = sumOf(payments, (payment) => payment.amount);
  if (paid > total) throw new Refusal('paymentsExceedTotal');
  if (paid < total && !partyId) throw new Refusal('cashSaleUnpaid');
}
