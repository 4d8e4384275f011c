import type { InferType } from 'yup';
import type { Day } from '../days';
import { limits } from '../limits';
import { linesOf } from './documents';
import { choice, exactly, id, instant, integer, requiredId } from './fields';
import { listQuerySchema } from './paging';

export const countedQuantity = integer(0, limits.quantity).required('required');

const countedLineSchema = exactly({
  productId: requiredId,
  qty: countedQuantity,
  /** When the shelf held that much. Left out, it is now. */
  countedAt: instant,
});

export const stockCountInputSchema = exactly({
  id,
  branchId: requiredId,
  lines: linesOf(countedLineSchema),
});
export type StockCountInput = InferType<typeof stockCountInputSchema>;

export const countDecisionSchema = exactly({
  status: choice(['approved', 'rejected']).required('required'),
});
export type CountDecision = InferType<typeof countDecisionSchema>;
export type CountStatus = 'pending' | CountDecision['status'];

export const stockCountQuerySchema = listQuerySchema.shape({ branchId: id });
export type StockCountQuery = InferType<typeof stockCountQuerySchema>;

export interface StockCountSummary {
  id: string;
  branchId: string;
  status: CountStatus;
  lineCount: number;
  /** When it was sent for review. */
  at: string;
  createdBy: string;
  createdByName: string;
  decidedOn: Day | null;
  decidedByName: string | null;
}

export interface StockCountLine {
  productId: string;
  sku: string;
  name: string;
  unit: string;
  counted: number;
  countedAt: string;
  /** Counted less what the books held at that moment. */
  difference: number;
  /** A later count of the product was posted first, so this line changes nothing. */
  isOutdated: boolean;
  /** The difference at cost. Left out for staff. */
  value?: number;
}

export interface StockCount extends StockCountSummary {
  /** Those that differ come first. */
  lines: StockCountLine[];
}
