import { allocateOldestFirst } from '@mizan/domain/allocation';
import { flag, requiredId } from '@mizan/domain/api/fields';
import type { OpenItem } from '@mizan/domain/api/openItems';
import {
  voucherInputSchema,
  type AllocationInput,
  type VoucherInput,
} from '@mizan/domain/api/vouchers';
import { sumOf } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { array, type InferType } from 'yup';

export const voucherFormSchema = voucherInputSchema.omit(['allocations']).shape({
  id: requiredId,
  /** Spreads the amount over all that is unpaid, and keeps any rest as credit. */
  paysOldestFirst: flag.required(),
  linkedIds: array(requiredId).required(),
});
export type VoucherForm = InferType<typeof voucherFormSchema>;

export function allocationsOf(
  form: Pick<VoucherForm, 'amount' | 'paysOldestFirst' | 'linkedIds'>,
  unpaid: OpenItem[],
): AllocationInput[] {
  const linked = unpaid.filter(({ id }) => form.paysOldestFirst || form.linkedIds.includes(id));
  return allocateOldestFirst(form.amount || 0, linked);
}

export function toVoucherInput(
  form: VoucherForm,
  unpaid: OpenItem[],
): VoucherInput & { id: string } {
  const { paysOldestFirst, linkedIds, ...input } = form;
  const allocations = allocationsOf(form, unpaid);

  const isLinkedByHand = !paysOldestFirst && linkedIds.length > 0;
  if (isLinkedByHand && sumOf(allocations, ({ amount }) => amount) < input.amount) {
    throw new Refusal('exceedsOutstanding');
  }
  return { ...input, allocations };
}
