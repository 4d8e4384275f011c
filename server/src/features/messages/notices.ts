import type { User } from '@mizan/domain/api/users';
import { employeesOf, orOwner } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';
import type { ThreadRow } from '../../db/schema/messages';

export function messageArrived(context: Context, team: User[], thread: ThreadRow): AddressedNotice {
  return {
    to: orOwner(context, employeesOf(team, thread.branchId)),
    type: 'messageArrived',
    title: `رسالة من ${thread.customerName}`,
    body: thread.preview,
    refType: 'messageThread',
    refId: thread.id,
  };
}
