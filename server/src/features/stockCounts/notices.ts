import type { Branch } from '@mizan/domain/api/branches';
import type { StockCountSummary } from '@mizan/domain/api/stockCounts';
import type { User } from '@mizan/domain/api/users';
import { exceptActor, managersOf, orOwner } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function countSubmitted(
  context: Context,
  team: User[],
  countId: string,
  branch: Pick<Branch, 'id' | 'name'>,
): AddressedNotice {
  return {
    to: exceptActor(context, orOwner(context, managersOf(team, [branch.id]))),
    type: 'countSubmitted',
    title: 'جرد ينتظر مراجعتك',
    body: `${branch.name}، بواسطة ${context.actor.displayName}`,
    refType: 'stockCount',
    refId: countId,
  };
}

export function countDecided(context: Context, count: StockCountSummary): AddressedNotice {
  return {
    to: exceptActor(context, [count.createdBy]),
    type: 'countDecided',
    title: count.status === 'approved' ? 'اعتُمد الجرد' : 'رُفض الجرد',
    body: `بواسطة ${context.actor.displayName}`,
    refType: 'stockCount',
    refId: count.id,
  };
}
