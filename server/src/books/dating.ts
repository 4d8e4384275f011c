import { dayOf, shiftDay, type Day } from '@mizan/domain/days';
import { Refusal } from '@mizan/domain/refusals';
import type { Context } from '../context';

export interface Dating {
  at: string;
  date: Day;
  postedLate: boolean;
}

/** Dates a record by when it was made: never in the future, and never in a locked period. */
export function dateRecord(context: Context, madeAt?: string): Dating {
  const { company, now, today } = context;
  const made = madeAt && new Date(madeAt) < now ? new Date(madeAt) : now;
  const day = made === now ? today : dayOf(made, company.timeZone);
  return { at: made.toISOString(), ...dateOn(context, day) };
}

/** Dates a record on a day that the user chose. */
export function dateOn(context: Context, day: Day): Omit<Dating, 'at'> {
  if (day > context.today) throw new Refusal('dateAfterToday', { date: 'dateAfterToday' });
  const date = openDayFrom(context, day);
  return { date, postedLate: date !== day };
}

/** That day or, if it is locked, the first one that is not. */
export function openDayFrom({ company: { lockedThrough } }: Context, day: Day): Day {
  return lockedThrough && day <= lockedThrough ? shiftDay(lockedThrough, 1) : day;
}

export function requireOpenDay(context: Context, day: Day): void {
  if (openDayFrom(context, day) !== day) {
    throw new Refusal('periodLocked', { date: 'periodLocked' });
  }
}
