import { array, type InferType } from 'yup';
import type { PaymentMethod } from '../accounts';
import type { Day } from '../days';
import { limits } from '../limits';
import { paymentSchema } from './documents';
import { choice, day, exactly, id, instant, note, positiveAmount, requiredId } from './fields';
import type { OpenItemKind } from './openItems';
import { listQuerySchema } from './paging';
import type { Reversible } from './reversals';

const voucherTypes = ['receipt', 'payment'] as const;
export type VoucherType = (typeof voucherTypes)[number];

const allocationInputSchema = exactly({
  documentId: requiredId,
  amount: positiveAmount.required('required'),
});
export type AllocationInput = InferType<typeof allocationInputSchema>;

const allocations = array(allocationInputSchema).max(limits.allocations, 'tooMany');

export const voucherInputSchema = paymentSchema.shape({
  id,
  type: choice(voucherTypes).required('required'),
  branchId: requiredId,
  partyId: requiredId,
  allocations,
  note,
  at: instant,
});
export type VoucherInput = InferType<typeof voucherInputSchema>;

export const creditAllocationSchema = exactly({
  /** A voucher, return or opening balance that has credit left. */
  creditId: requiredId,
  allocations: allocations.required('required').min(1, 'required'),
});
export type CreditAllocation = InferType<typeof creditAllocationSchema>;

export const voucherQuerySchema = listQuerySchema.shape({
  type: choice(voucherTypes),
  branchId: id,
  partyId: id,
  from: day,
  to: day,
});
export type VoucherQuery = InferType<typeof voucherQuerySchema>;

/** The other side of an allocation: a voucher's invoice, or an invoice's voucher. */
export interface Settlement {
  documentId: string;
  kind: OpenItemKind;
  number: number | null;
  date: Day;
  amount: number;
}

export interface VoucherSummary extends Reversible {
  id: string;
  type: VoucherType;
  number: number;
  branchId: string;
  partyId: string;
  partyName: string;
  amount: number;
  method: PaymentMethod;
  note: string;
  date: Day;
  at: string;
  postedLate: boolean;
  createdBy: string;
}

export interface Voucher extends VoucherSummary {
  allocations: Settlement[];
  unallocated: number;
}
