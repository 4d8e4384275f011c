import { dayOf, shiftDay, type Day } from '@mizan/domain/days';
import type { Context } from '../context';

export interface Dating {
  at: string;
  date: Day;
  postedLate: boolean;
}

/** Dates a record by when it was made: never in the future, and never in a locked period. */
export function dateRecord({ company, now, today }: Context, madeAt?: string): Dating {
  const made = madeAt && new Date(madeAt) < now ? new Date(madeAt) : now;
  const day = made === now ? today : dayOf(made, company.timeZone);
  const firstOpenDay = company.lockedThrough ? shiftDay(company.lockedThrough, 1) : day;
  const postedLate = day < firstOpenDay;
  return { at: made.toISOString(), date: postedLate ? firstOpenDay : day, postedLate };
}
