import { array, type InferType } from 'yup';
import { limits } from '../limits';
import type { Member } from '../permissions';
import { choice, email, exactly, flag, id, name, requiredId } from './fields';

export const invitationSchema = exactly({
  id,
  email: email.required('required'),
  displayName: name,
  role: choice(['manager', 'staff']).required('required'),
  branchIds: array(requiredId)
    .required('required')
    .min(1, 'pickABranch')
    .max(limits.branches, 'tooMany'),
  isSupportAgent: flag,
});
export type Invitation = InferType<typeof invitationSchema>;

export const userChangesSchema = invitationSchema
  .omit(['id', 'email'])
  .partial()
  .shape({ active: flag });
export type UserChanges = InferType<typeof userChangesSchema>;

export interface User extends Member {
  companyId: string;
  email: string;
  displayName: string;
  isSupportAgent: boolean;
  active: boolean;
}

export const ownNameSchema = invitationSchema.pick(['displayName']);

export interface SignedInPhone {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastSyncAt: string | null;
  /** The phone that is asking. */
  isCurrent: boolean;
}
