import type { InferType } from 'yup';
import { limits } from '../limits';
import { choice, exactly, id, requiredId, requiredText } from './fields';
import { listQuerySchema } from './paging';

export const hrActionKinds = ['warning', 'promotion'] as const;
export type HrActionKind = (typeof hrActionKinds)[number];

export const hrActionInputSchema = exactly({
  id,
  userId: requiredId,
  kind: choice(hrActionKinds).required('required'),
  note: requiredText(limits.noteLength),
});
export type HrActionInput = InferType<typeof hrActionInputSchema>;

export const hrActionQuerySchema = listQuerySchema.shape({
  userId: id,
  kind: choice(hrActionKinds),
});
export type HrActionQuery = InferType<typeof hrActionQuerySchema>;

export interface HrAction {
  id: string;
  userId: string;
  userName: string;
  kind: HrActionKind;
  note: string;
  issuedBy: string;
  at: string;
}
