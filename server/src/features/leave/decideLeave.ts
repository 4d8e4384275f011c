import type { LeaveDecision, LeaveRequest } from '@mizan/domain/api/leaveRequests';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { leaveRequests } from '../../db/schema/hr';
import { requireSupervised } from '../colleagues/queries';
import { leaveDecided } from './notices';
import { getLeaveRequest } from './queries';

export function decideLeave(context: Context, { status }: LeaveDecision, id: string): LeaveRequest {
  const request = getLeaveRequest(context, id);
  if (request.userId === context.actor.id) throw new Refusal('ownLeave');
  requireSupervised(context, request.userId);

  const decided = settle(context, request, { status, decidedBy: context.actor.id });
  notify(context, leaveDecided(context, decided));
  return decided;
}

/** Frees the days of a request that was made by mistake. */
export function withdrawLeave(context: Context, id: string): LeaveRequest {
  const request = getLeaveRequest(context, id);
  if (request.userId !== context.actor.id) throw new Refusal('notAllowed');
  return settle(context, request, { status: 'withdrawn', decidedBy: null });
}

function settle(
  { db }: Context,
  request: LeaveRequest,
  outcome: Pick<LeaveRequest, 'status' | 'decidedBy'>,
): LeaveRequest {
  if (request.status !== 'pending') throw new Refusal('leaveNotPending');
  db.update(leaveRequests).set(outcome).where(eq(leaveRequests.id, request.id)).run();
  return { ...request, ...outcome };
}
