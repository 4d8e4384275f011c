import type { InferType } from 'yup';
import type { Day } from '../days';
import { linesOf } from './documents';
import { exactly, flag, id, note, quantity, requiredId } from './fields';

export const transferLineSchema = exactly({
  productId: requiredId,
  qty: quantity.required('required'),
});

export const stockTransferInputSchema = exactly({
  id,
  fromBranchId: requiredId,
  toBranchId: requiredId.test(
    'differs',
    'sameBranch',
    (toBranchId, { parent }) => toBranchId !== parent.fromBranchId,
  ),
  lines: linesOf(transferLineSchema),
  note,
  overrideStock: flag,
});
export type StockTransferInput = InferType<typeof stockTransferInputSchema>;

export interface StockTransferSummary {
  id: string;
  fromBranchId: string;
  toBranchId: string;
  lineCount: number;
  note: string;
  date: Day;
  at: string;
  createdBy: string;
}

export interface StockTransfer extends StockTransferSummary {
  createdByName: string;
  lines: { productId: string; sku: string; name: string; unit: string; qty: number }[];
}
