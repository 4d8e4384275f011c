import type { User } from '@mizan/domain/api/users';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function ownershipReceived({ actor }: Context, heir: User): AddressedNotice {
  return {
    to: [heir.id],
    type: 'ownershipReceived',
    title: 'انتقلت إليك ملكية المنشأة',
    body: `بواسطة ${actor.displayName}`,
    refType: 'user',
    refId: heir.id,
  };
}
