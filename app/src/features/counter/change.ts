import { sumOf } from '@mizan/domain/money';
import { paymentsOf, type DocumentForm } from '../documents/documentForm';

type Paying = Pick<DocumentForm, 'paidBy' | 'partyId' | 'split' | 'handedOver'>;

/** Negative when too little was handed over. Only the cash part of a payment gives change. */
export function changeOf(form: Paying, total: number): number {
  const cashDue = sumOf(paymentsOf(form, total), ({ method, amount }) =>
    method === 'cash' ? amount : 0,
  );
  return cashDue > 0 && form.handedOver ? form.handedOver - cashDue : 0;
}
