import type { LeaveRequest } from '@mizan/domain/api/leaveRequests';
import type { User } from '@mizan/domain/api/users';
import type { Period } from '@mizan/domain/days';
import { supervisorsOf } from '../../changes/audience';
import { dayText } from '../../changes/dateText';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function leaveRequested(
  { actor }: Context,
  team: User[],
  request: LeaveRequest,
): AddressedNotice {
  return {
    to: supervisorsOf(team, actor),
    type: 'leaveRequested',
    title: `طلب إجازة من ${actor.displayName}`,
    body: periodText(request),
    refType: 'leaveRequest',
    refId: request.id,
  };
}

export function leaveDecided({ actor }: Context, request: LeaveRequest): AddressedNotice {
  const isApproved = request.status === 'approved';
  return {
    to: [request.userId],
    type: isApproved ? 'leaveApproved' : 'leaveRejected',
    title: isApproved ? 'تمت الموافقة على إجازتك' : 'رُفض طلب إجازتك',
    body: `${periodText(request)}، بواسطة ${actor.displayName}`,
    refType: 'leaveRequest',
    refId: request.id,
  };
}

function periodText({ from, to }: Period): string {
  return from === to ? `يوم ${dayText(from)}` : `من ${dayText(from)} إلى ${dayText(to)}`;
}
