import type { InferType } from 'yup';
import type { EntrySource } from '../accounts';
import type { Day } from '../days';
import { amount, exactly, id, integer, note, requiredId } from './fields';
import { listQuerySchema } from './paging';

export const drawerClosingInputSchema = exactly({
  id,
  branchId: requiredId,
  counted: amount.required('required'),
  /** What the user was shown. The closing is refused if cash has moved since. */
  expected: integer(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
  note,
});
export type DrawerClosingInput = InferType<typeof drawerClosingInputSchema>;

export const drawerClosingQuerySchema = listQuerySchema.shape({ branchId: id });
export type DrawerClosingQuery = InferType<typeof drawerClosingQuerySchema>;

/** A branch's day so far. */
export interface DaySummary {
  /** True in the small hours, when a shop that closes has mostly traded on the day before. */
  includesYesterday: boolean;
  openingCash: number;
  /** Into the drawer when positive. */
  cashFlows: { source: EntrySource; amount: number }[];
  /** Before VAT, and less returns. */
  sales: number;
  returns: number;
  vat: number;
  byCard: number;
  byTransfer: number;
  expenses: number;
}

export interface Drawer {
  expected: number;
  day: DaySummary;
}

export interface DrawerClosing extends Drawer {
  id: string;
  branchId: string;
  counted: number;
  /** Counted less expected, so a shortage is negative. */
  difference: number;
  /** The part of `expected` from records made before the closing that synced after it. */
  syncedLate: number;
  note: string;
  date: Day;
  at: string;
  createdBy: string;
  createdByName: string;
}
