import type { OpenItem } from './api/openItems';
import type { Day } from './days';
import { daysBetween } from './periods';

export const agingBuckets = [
  'notYetDue',
  'upTo30',
  'upTo60',
  'upTo90',
  'over90',
  'credit',
] as const;
export type AgingBucket = (typeof agingBuckets)[number];

/** The buckets add up to the balance, so `credit` is negative. */
export type Ages = Record<AgingBucket | 'balance', number>;

type AgingItem = Pick<OpenItem, 'date' | 'dueDate' | 'remaining'>;

export function bucketOf({ date, dueDate, remaining }: AgingItem, asOf: Day): AgingBucket {
  if (remaining < 0) return 'credit';
  const days = daysBetween(dueDate ?? date, asOf);
  if (days < 0) return 'notYetDue';
  if (days <= 30) return 'upTo30';
  if (days <= 60) return 'upTo60';
  return days <= 90 ? 'upTo90' : 'over90';
}

export function ageItems(items: readonly AgingItem[], asOf: Day): Ages {
  const ages = { notYetDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0, credit: 0, balance: 0 };
  for (const item of items) {
    ages[bucketOf(item, asOf)] += item.remaining;
    ages.balance += item.remaining;
  }
  return ages;
}

/** What it is fair to ask for: all that has fallen due, less the party's credit. */
export function amountDue({ balance, notYetDue }: Ages): number {
  return Math.max(balance - notYetDue, 0);
}
