import type { InferType } from 'yup';
import type { EntrySource } from '../accounts';
import type { Day } from '../days';
import { id } from './fields';
import { listQuerySchema } from './paging';

export const stockQuerySchema = listQuerySchema.shape({ branchId: id });
export type StockQuery = InferType<typeof stockQuerySchema>;

export type MoveSource = EntrySource | 'transfer';

export interface StockMove {
  id: string;
  branchId: string;
  /** Into the branch when positive. */
  qty: number;
  /** The change in the product's stock value. Left out for staff. */
  value?: number;
  reason: 'sale' | 'purchase' | 'adjust' | 'transferIn' | 'transferOut';
  /** The kind of record that `refId` names. */
  source: MoveSource;
  refId: string;
  /** The document's number, where a document made the move. */
  number: number | null;
  /** The reason given, where an adjustment made the move. */
  note: string | null;
  /** Whether that adjustment was opening stock. */
  isOpening: boolean | null;
  userName: string;
  date: Day;
  at: string;
}

/** One product in one branch. */
export interface LowStock {
  id: string;
  productId: string;
  branchId: string;
  sku: string;
  name: string;
  unit: string;
  qty: number;
  reorderLevel: number;
}
