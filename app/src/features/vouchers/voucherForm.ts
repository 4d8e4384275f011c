import { allocateInOrder, allocateOldestFirst } from '@mizan/domain/allocation';
import { flag, requiredId } from '@mizan/domain/api/fields';
import type { OpenItem } from '@mizan/domain/api/openItems';
import type { PartyKind } from '@mizan/domain/api/parties';
import {
  voucherInputSchema,
  type AllocationInput,
  type VoucherInput,
  type VoucherType,
} from '@mizan/domain/api/vouchers';
import { refundType } from '@mizan/domain/balances';
import { limits } from '@mizan/domain/limits';
import { sumOf } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { array, type InferType } from 'yup';
import type { Unpaid } from '../../data/replica/unpaidDocuments';

export const voucherFormSchema = voucherInputSchema.omit(['allocations']).shape({
  id: requiredId,
  /** Spreads the amount over all that is unpaid, and keeps any rest as credit. */
  paysOldestFirst: flag.required(),
  /** Otherwise these are paid, in the order in which they were ticked. */
  linkedIds: array(requiredId).required(),
});
export type VoucherForm = InferType<typeof voucherFormSchema>;

export const allocationFormSchema = voucherFormSchema.pick([
  'amount',
  'paysOldestFirst',
  'linkedIds',
]);
export type AllocationForm = InferType<typeof allocationFormSchema>;

/** A refund pays credit back, and any other voucher pays debts. */
export function sideSettledBy(type: VoucherType, partyKind: PartyKind): keyof Unpaid {
  return type === refundType[partyKind] ? 'credits' : 'debts';
}

export function allocationsOf(form: AllocationForm, items: OpenItem[]): AllocationInput[] {
  const amount = form.amount || 0;
  if (form.paysOldestFirst) return allocateOldestFirst(amount, items).slice(0, limits.allocations);
  const linked = form.linkedIds.flatMap((id) => items.find((item) => item.id === id) ?? []);
  return allocateInOrder(amount, linked);
}

export function toVoucherInput(
  form: VoucherForm,
  partyKind: PartyKind,
  unpaid: Unpaid,
): VoucherInput & { id: string } {
  const { paysOldestFirst, linkedIds, ...input } = form;
  const side = sideSettledBy(input.type, partyKind);
  const allocations = allocationsOf(form, unpaid[side]);

  const hasRest = sumOf(allocations, ({ amount }) => amount) < input.amount;
  const isLinkedByHand = !paysOldestFirst && linkedIds.length > 0;
  if (hasRest && side === 'credits') throw new Refusal('exceedsCredit');
  if (hasRest && isLinkedByHand) throw new Refusal('exceedsOutstanding');
  return { ...input, allocations };
}
