import type { InferType } from 'yup';
import { exactly, id, name } from './fields';

export const branchInputSchema = exactly({ id, name });
export type BranchInput = InferType<typeof branchInputSchema>;

export interface Branch {
  id: string;
  name: string;
  archived: boolean;
}
