import { integer, requiredId } from '@mizan/domain/api/fields';
import {
  returnInputSchema,
  returnLineSchema,
  type ReturnableDocument,
  type ReturnInput,
} from '@mizan/domain/api/returns';
import { limits } from '@mizan/domain/limits';
import { ONE_UNIT } from '@mizan/domain/money';
import { allUnreturned, calculateReturn } from '@mizan/domain/returns';
import { array, ref, type InferType } from 'yup';
import { newId } from '../../data/ids';

const quantityOrZero = integer(0, limits.quantity).required('required');

/** A row for each line that can still come back. Those left at zero are not sent. */
const rowSchema = returnLineSchema.shape({
  unreturned: quantityOrZero,
  qty: quantityOrZero.max(ref<number>('unreturned'), 'exceedsUnreturned'),
});

export const returnFormSchema = returnInputSchema.omit(['lines', 'overrideStock']).shape({
  id: requiredId,
  rows: array(rowSchema)
    .required()
    .test('anyChosen', 'nothingReturned', (rows) => rows.some(({ qty }) => qty !== 0)),
});
export type ReturnForm = InferType<typeof returnFormSchema>;

/** Null leaves it to the server, which keeps a party's credit and splits cash as it was paid. */
function usualRefundMethod({ partyId, payments }: ReturnableDocument): ReturnForm['refundMethod'] {
  return partyId || payments.length > 1 ? null : payments[0]?.method;
}

export function toReturnForm(original: ReturnableDocument): ReturnForm {
  const unreturned = allUnreturned(original.lines);
  return {
    id: newId(),
    reason: '',
    refundMethod: usualRefundMethod(original),
    rows: unreturned.map(({ position, qty }) => ({
      position,
      unreturned: qty,
      qty: unreturned.length === 1 ? Math.min(qty, ONE_UNIT) : 0,
    })),
  };
}

export function toReturnInput({ rows, ...input }: ReturnForm): ReturnInput {
  const lines = rows.filter(({ qty }) => qty > 0).map(({ position, qty }) => ({ position, qty }));
  return { ...input, lines };
}

/** A half-typed or impossible row counts as nothing until it is mended. */
export function returnTotalOf(original: ReturnableDocument, rows: ReturnForm['rows']): number {
  const possible = rows.filter(({ qty, unreturned }) => qty > 0 && qty <= unreturned);
  return calculateReturn(original, possible).total;
}
