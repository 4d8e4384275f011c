import type { InferType } from 'yup';
import type { Account } from '../accounts';
import type { Day } from '../days';
import { amount, choice, day, exactly, id, note, positiveAmount, requiredId } from './fields';
import { listQuerySchema } from './paging';
import type { Reversible } from './reversals';

export const moneyMoveKinds = [
  'deposit',
  'withdrawal',
  'cardSettlement',
  'vatPayment',
  'vatRefund',
  'capital',
  'drawings',
  'opening',
  'openingVat',
] as const;
export type MoneyMoveKind = (typeof moneyMoveKinds)[number];

export const cashAndBank = ['cash', 'bank'] as const;

export const moneyMoveInputSchema = exactly({
  id,
  kind: choice(moneyMoveKinds).required('required'),
  branchId: requiredId,
  amount: positiveAmount.required('required'),
  /** What the bank kept out of a card settlement's amount. */
  fee: amount.test(
    'fee',
    'feeDoesNotFit',
    (fee, { parent }) => !fee || (parent.kind === 'cardSettlement' && fee < parent.amount),
  ),
  /** For the kinds that can use either. The bank unless given. */
  account: choice(cashAndBank),
  date: day,
  note,
});
export type MoneyMoveInput = InferType<typeof moneyMoveInputSchema>;

export const moneyMoveQuerySchema = listQuerySchema.shape({ branchId: id, from: day, to: day });
export type MoneyMoveQuery = InferType<typeof moneyMoveQuerySchema>;

export interface MoneyMove extends Reversible {
  id: string;
  kind: MoneyMoveKind;
  branchId: string;
  fromAccount: Account;
  toAccount: Account;
  amount: number;
  fee: number;
  note: string;
  date: Day;
  createdBy: string;
}

/** A side that is left out is the cash or the bank, as the user chooses. */
export const sidesOfMove: Record<MoneyMoveKind, { from?: Account; to?: Account }> = {
  deposit: { from: 'cash', to: 'bank' },
  withdrawal: { from: 'bank', to: 'cash' },
  cardSettlement: { from: 'card', to: 'bank' },
  vatPayment: { to: 'vatCollected' },
  vatRefund: { from: 'vatPaid' },
  capital: { from: 'equity' },
  drawings: { to: 'equity' },
  opening: { from: 'equity' },
  openingVat: { from: 'vatCollected', to: 'equity' },
};
