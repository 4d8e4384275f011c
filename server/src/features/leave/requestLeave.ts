import type { LeaveInput, LeaveRequest } from '@mizan/domain/api/leaveRequests';
import type { Period } from '@mizan/domain/days';
import { hasSupervisor } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import { listTeam } from '../../changes/audience';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { leaveRequests } from '../../db/schema/hr';
import { inScope, requirePermission } from '../../db/scope';
import { leaveRequested } from './notices';
import { getLeaveRequest } from './queries';

export function requestLeave(context: Context, input: LeaveInput): LeaveRequest {
  requirePermission(context, hasSupervisor);
  requireFreeDays(context, input);

  const { id = newId(), reason = '' } = input;
  context.db
    .insert(leaveRequests)
    .values({
      ...input,
      id,
      reason,
      companyId: context.company.id,
      userId: context.actor.id,
      status: 'pending',
      at: context.now.toISOString(),
    })
    .run();

  const request = getLeaveRequest(context, id);
  notify(context, leaveRequested(context, listTeam(context), request));
  return request;
}

function requireFreeDays(context: Context, { from, to }: Period): void {
  const overlapping = context.db
    .select({ id: leaveRequests.id })
    .from(leaveRequests)
    .where(
      and(
        inScope(context, leaveRequests),
        eq(leaveRequests.userId, context.actor.id),
        inArray(leaveRequests.status, ['pending', 'approved']),
        lte(leaveRequests.from, to),
        gte(leaveRequests.to, from),
      ),
    )
    .get();
  if (overlapping) throw new Refusal('leaveOverlaps');
}
