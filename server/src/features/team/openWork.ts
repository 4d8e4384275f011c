import type { OpenWork, Reassignment } from '@mizan/domain/api/openWork';
import { canManageUsers } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import type { Context } from '../../context';
import { requirePermission } from '../../db/scope';
import { requireActiveColleague } from '../colleagues/queries';
import { listOpenTasksOf } from '../tasks/queries';
import { changeTask } from '../tasks/saveTask';
import { assignTicket } from '../tickets/changeTicket';
import { listOpenTicketsOf } from '../tickets/queries';
import { findUser } from '../users/queries';

export function getOpenWork(context: Context, userId: string): OpenWork {
  requirePermission(context, canManageUsers);
  const { id } = findUser(context, userId);
  return { tasks: listOpenTasksOf(context, id), tickets: listOpenTicketsOf(context, id) };
}

/** Answers with what was moved. */
export function reassignWork(
  context: Context,
  { toUserId }: Reassignment,
  userId: string,
): OpenWork {
  const { tasks, tickets } = getOpenWork(context, userId);
  if (toUserId === userId) throw new Refusal('invalidInput', { toUserId: 'invalid' });
  requireActiveColleague(context, toUserId, 'toUserId');

  return {
    tasks: tasks.map(({ id }) => changeTask(context, { assigneeId: toUserId }, id)),
    tickets: tickets.map(({ id }) => assignTicket(context, { assigneeId: toUserId }, id)),
  };
}
