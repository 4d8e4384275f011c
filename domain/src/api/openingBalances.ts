import type { InferType } from 'yup';
import type { Day } from '../days';
import { limits } from '../limits';
import { day, exactly, integer, requiredId } from './fields';

export const openingBalanceInputSchema = exactly({
  branchId: requiredId,
  /** Signed as the party's balance is. Zero removes the opening balance. */
  amount: integer(-limits.amount, limits.amount).required('required'),
  /** Left out, it stays as it is, or is today. */
  date: day,
});
export type OpeningBalanceInput = InferType<typeof openingBalanceInputSchema>;

/** A party with none has an amount of zero, and no date or branch. */
export interface OpeningBalance {
  amount: number;
  date: Day | null;
  branchId: string | null;
}
