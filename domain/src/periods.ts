import { DAY_MS, monthOf, monthSoFar, shiftDay, type Day, type Period } from './days';

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function earlierOf(first: Day, second: Day): Day {
  return first < second ? first : second;
}

function endOfMonth(day: Day): Day {
  return endOfLastMonth(shiftDay(monthSoFar(day).from, 31));
}

export function endOfLastMonth(day: Day): Day {
  return shiftDay(monthSoFar(day).from, -1);
}

export function quarterSoFar(today: Day): Period {
  const month = Number(today.slice(5, 7));
  const firstMonth = String(month - ((month - 1) % 3)).padStart(2, '0');
  return { from: `${today.slice(0, 4)}-${firstMonth}-01`, to: today };
}

export function yearSoFar(today: Day): Period {
  return { from: `${today.slice(0, 4)}-01-01`, to: today };
}

/** On 10 March, 1 to 10 February. On 31 March, all of February. */
export function sameDaysOfLastMonth(today: Day): Period {
  const end = endOfLastMonth(today);
  return monthSoFar(earlierOf(end, `${monthOf(end)}-${today.slice(8)}`));
}

export type Step = 'day' | 'month' | 'year';

const endOfStep: Record<Step, (day: Day) => Day> = {
  day: (day) => day,
  month: endOfMonth,
  year: (day) => `${day.slice(0, 4)}-12-31`,
};

/** Cuts a period at the end of each day, month or year. The first and last parts may be short. */
export function splitPeriod(period: Period, step: Step): Period[] {
  const parts: Period[] = [];
  let from = period.from;
  while (from <= period.to) {
    const to = earlierOf(endOfStep[step](from), period.to);
    parts.push({ from, to });
    from = shiftDay(to, 1);
  }
  return parts;
}

export function isWithin(day: Day, { from, to }: Period): boolean {
  return from <= day && day <= to;
}

export function last30Days(today: Day): Period {
  return { from: shiftDay(today, -29), to: today };
}

export interface MonthsAndDays {
  /** The first and last as YYYY-MM. Undefined where the period holds no whole month. */
  months?: Partial<Period>;
  /** What is left before and after them. */
  days: Partial<Period>[];
}

/** Nothing is dated after today, so a month that runs up to today counts as whole. */
export function wholeMonthsOf({ from, to }: Partial<Period>, today: Day): MonthsAndDays {
  const first = from && shiftDay(endOfMonth(shiftDay(from, -1)), 1);
  const last = to && to < today ? endOfLastMonth(shiftDay(to, 1)) : to;
  if (first && last && first > last) return { days: [{ from, to }] };

  const before = first && first !== from ? [{ from, to: shiftDay(first, -1) }] : [];
  const after = last && last !== to ? [{ from: shiftDay(last, 1), to }] : [];
  return {
    months: { from: first && monthOf(first), to: last && monthOf(last) },
    days: [...before, ...after],
  };
}
