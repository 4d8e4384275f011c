import type { InferType } from 'yup';
import type { Day } from '../days';
import { limits } from '../limits';
import { exactly, requiredText } from './fields';

export const reversalInputSchema = exactly({ reason: requiredText(limits.noteLength) });
export type ReversalInput = InferType<typeof reversalInputSchema>;

/** A voucher or an expense. Both fields are null while it stands. */
export interface Reversible {
  reversedOn: Day | null;
  reversalReason: string | null;
}
