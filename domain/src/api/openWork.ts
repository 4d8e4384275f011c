import type { InferType } from 'yup';
import { exactly, requiredId } from './fields';
import type { Task } from './tasks';
import type { Ticket } from './tickets';

export const reassignmentSchema = exactly({ toUserId: requiredId });
export type Reassignment = InferType<typeof reassignmentSchema>;

/** What is assigned to a user and not finished. */
export interface OpenWork {
  tasks: Task[];
  tickets: Ticket[];
}
