import type { PeriodLock } from '@mizan/domain/api/periodLock';
import { canLockPeriods } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { companies } from '../../db/schema/companies';
import { requirePermission } from '../../db/scope';

export function lockPeriod(context: Context, { lockedThrough }: PeriodLock): PeriodLock {
  const { db, company, today } = context;
  requirePermission(context, canLockPeriods);
  // With today locked, the next sale would be dated tomorrow.
  if (lockedThrough && lockedThrough >= today) {
    throw new Refusal('dayNotOver', { lockedThrough: 'dayNotOver' });
  }

  db.update(companies).set({ lockedThrough }).where(eq(companies.id, company.id)).run();
  return { lockedThrough };
}
