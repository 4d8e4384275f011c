import type { PeriodLock } from '@mizan/domain/api/periodLock';
import type { Day } from '@mizan/domain/days';
import { useSend } from '../../data/writes';

export function useLockThrough(): (day: Day | null) => Promise<PeriodLock> {
  const send = useSend();
  return (lockedThrough) => send('POST', '/period-lock', { lockedThrough });
}
