import type { InboxCounts } from '@mizan/domain/api/inbox';
import type { Context } from '../../context';
import { countUnhandledThreads } from '../messages/queries';
import { countNewOrders } from '../orders/queries';

/** What waits in one branch, or in all of the actor's. */
export function countInbox(context: Context, branchId?: string): InboxCounts {
  return {
    newOrders: countNewOrders(context, branchId),
    unhandledThreads: countUnhandledThreads(context, branchId),
  };
}
