import type { HrAction } from '@mizan/domain/api/hrActions';
import type { User } from '@mizan/domain/api/users';
import type { Member } from '@mizan/domain/permissions';
import { exceptActor, supervisorsOf } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

const words = {
  warning: { toSubject: 'وُجّه إليك إنذار', toOthers: 'إنذار موجّه إلى' },
  promotion: { toSubject: 'مبارك، صدر قرار بترقيتك', toOthers: 'قرار بترقية' },
};

export function hrActionReceived(context: Context, action: HrAction): AddressedNotice {
  return { ...about(context, action), to: [action.userId], title: words[action.kind].toSubject };
}

/** The owner hears of every warning and promotion, their own too. */
export function hrActionIssued(
  context: Context,
  team: User[],
  subject: Member,
  action: HrAction,
): AddressedNotice {
  return {
    ...about(context, action),
    to: [context.company.ownerId, ...exceptActor(context, supervisorsOf(team, subject))],
    title: `${words[action.kind].toOthers} ${action.userName}`,
  };
}

// The note stays out, since a notification can show on a locked phone.
function about({ actor }: Context, action: HrAction): Omit<AddressedNotice, 'to' | 'title'> {
  return {
    type: `${action.kind}Issued`,
    body: `بواسطة ${actor.displayName}`,
    refType: 'hrAction',
    refId: action.id,
  };
}
