import { paidWith } from '@mizan/domain/payments';
import { paymentsOf, type DocumentForm } from '../documents/documentForm';

type Paying = Pick<DocumentForm, 'paidBy' | 'partyId' | 'split' | 'handedOver'>;

/** Negative when too little was handed over. Only the cash part of a payment gives change. */
export function changeOf(form: Paying, total: number): number {
  const cashDue = paidWith('cash', paymentsOf(form, total));
  return cashDue > 0 && form.handedOver ? form.handedOver - cashDue : 0;
}
