import type { Task, TaskChanges, TaskInput } from '@mizan/domain/api/tasks';
import { toSearchText } from '@mizan/domain/arabicText';
import { canEditTask, canSetTaskStatus } from '@mizan/domain/permissions';
import { eq } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { tasks } from '../../db/schema/tasks';
import { requirePermission } from '../../db/scope';
import { requireActiveColleague } from '../colleagues/queries';
import { findUser } from '../users/queries';
import { taskAssigned } from './notices';
import { getSavedTask, getTask } from './queries';

export function addTask(context: Context, input: TaskInput): Task {
  requireActiveColleague(context, input.assigneeId, 'assigneeId');

  const { id = newId(), body = '', status = 'open' } = input;
  context.db
    .insert(tasks)
    .values({
      ...input,
      id,
      body,
      status,
      companyId: context.company.id,
      searchText: toSearchText(input.title, body),
      createdBy: context.actor.id,
      at: context.now.toISOString(),
    })
    .run();

  const task = getSavedTask(context, id);
  notify(context, taskAssigned(context, task));
  return task;
}

export function changeTask(context: Context, changes: TaskChanges, id: string): Task {
  const before = getTask(context, id);
  const changesOnlyStatus = Object.keys(changes).every((field) => field === 'status');
  const can = changesOnlyStatus ? canSetTaskStatus : canEditTask;
  requirePermission(context, (actor) => can(actor, before, findUser(context, before.assigneeId)));

  const { title, body, assigneeId } = { ...before, ...changes };
  const isReassigned = assigneeId !== before.assigneeId;
  if (isReassigned) requireActiveColleague(context, assigneeId, 'assigneeId');

  context.db
    .update(tasks)
    .set({ ...changes, searchText: toSearchText(title, body) })
    .where(eq(tasks.id, id))
    .run();

  const task = getSavedTask(context, id);
  if (isReassigned) notify(context, taskAssigned(context, task));
  return task;
}
