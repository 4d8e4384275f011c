import type { InferType } from 'yup';
import type { Period } from '../days';
import { choice, day, exactly, id, note, queryFlag } from './fields';
import { listQuerySchema } from './paging';

export const leaveTypes = ['annual', 'sick', 'unpaid'] as const;
export type LeaveType = (typeof leaveTypes)[number];

export const leaveStatuses = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type LeaveStatus = (typeof leaveStatuses)[number];

export const leaveInputSchema = exactly({
  id,
  from: day.required('required'),
  to: day
    .required('required')
    .test('order', 'lastDayBeforeFirst', (to, { parent }) => !(to < parent.from)),
  type: choice(leaveTypes).required('required'),
  reason: note,
});
export type LeaveInput = InferType<typeof leaveInputSchema>;

export const leaveDecisionSchema = exactly({
  status: choice(['approved', 'rejected']).required('required'),
});
export type LeaveDecision = InferType<typeof leaveDecisionSchema>;

export const leaveQuerySchema = listQuerySchema.shape({
  userId: id,
  status: choice(leaveStatuses),
  /** Only the requests that wait for the reader's decision. */
  toDecide: queryFlag,
});
export type LeaveQuery = InferType<typeof leaveQuerySchema>;

export interface LeaveRequest extends Period {
  id: string;
  userId: string;
  userName: string;
  type: LeaveType;
  reason: string;
  status: LeaveStatus;
  decidedBy: string | null;
  at: string;
}
