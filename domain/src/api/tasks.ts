import type { InferType } from 'yup';
import type { Day } from '../days';
import { choice, day, exactly, id, name, note, requiredId } from './fields';
import { listQuerySchema } from './paging';

export const unfinishedTaskStatuses = ['open', 'inProgress'] as const;
export const taskStatuses = [...unfinishedTaskStatuses, 'done'] as const;
export type TaskStatus = (typeof taskStatuses)[number];

export const taskFilters = ['unfinished', 'overdue', ...taskStatuses] as const;
export type TaskFilter = (typeof taskFilters)[number];

export const taskInputSchema = exactly({
  id,
  title: name,
  body: note,
  assigneeId: requiredId,
  dueAt: day.nullable(),
  status: choice(taskStatuses),
});
export type TaskInput = InferType<typeof taskInputSchema>;

export const taskChangesSchema = taskInputSchema.omit(['id']).partial();
export type TaskChanges = InferType<typeof taskChangesSchema>;

export const taskQuerySchema = listQuerySchema.shape({
  assigneeId: id,
  status: choice(taskFilters),
});
export type TaskQuery = InferType<typeof taskQuerySchema>;

export interface Task {
  id: string;
  title: string;
  body: string;
  assigneeId: string;
  /** The task is overdue once this day has passed. */
  dueAt: Day | null;
  isOverdue: boolean;
  status: TaskStatus;
  createdBy: string;
  at: string;
}
