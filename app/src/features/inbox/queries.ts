import type { InboxCounts } from '@mizan/domain/api/inbox';
import { useAtomValue } from 'jotai';
import { branchFilterAtom } from '../../data/atoms';
import { useServerRecord } from '../../data/reads';
import { badgeText } from '../../ui/badgeText';
import { useFormat } from '../../ui/format';

const nothing: InboxCounts = { newOrders: 0, unhandledThreads: 0 };

export function useInboxCounts(): InboxCounts {
  const branchId = useAtomValue(branchFilterAtom);
  return useServerRecord<InboxCounts>('/inbox', { branchId }).data ?? nothing;
}

/** The count on the tab, or undefined while nothing waits. */
export function useInboxBadge(): string | undefined {
  const format = useFormat();
  const { newOrders, unhandledThreads } = useInboxCounts();
  const waiting = newOrders + unhandledThreads;
  return waiting > 0 ? badgeText(waiting, format) : undefined;
}
