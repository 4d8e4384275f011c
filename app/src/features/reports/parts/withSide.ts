import { bookWords } from '@mizan/domain/bookWords';
import type { Format } from '../../../ui/format';

export function sideOf(debit: number): string {
  return debit < 0 ? bookWords.credit : bookWords.debit;
}

/** Debits less credits as an accountant says it, with مدين or دائن in place of a sign. */
export function withSide(debit: number, format: Format): string {
  return debit === 0 ? format.amount(0) : `${format.amount(Math.abs(debit))} ${sideOf(debit)}`;
}
