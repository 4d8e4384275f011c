import type { InferType } from 'yup';
import type { Day } from '../days';
import { limits } from '../limits';
import { exactly, flag, id, integer, requiredId, requiredText } from './fields';

export const stockAdjustmentInputSchema = exactly({
  id,
  productId: requiredId,
  branchId: requiredId,
  qty: integer(-limits.quantity, limits.quantity)
    .required('required')
    .notOneOf([0], 'mustBePositive'),
  reason: requiredText(limits.noteLength),
  /** By default, true for a product's first move in the branch. */
  isOpening: flag,
});
export type StockAdjustmentInput = InferType<typeof stockAdjustmentInputSchema>;

export interface StockAdjustment {
  id: string;
  productId: string;
  branchId: string;
  qty: number;
  reason: string;
  isOpening: boolean;
  date: Day;
}
