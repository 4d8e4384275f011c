import { FULL_RATE, prorate } from '@mizan/domain/money';

/** `part` as a rate of `whole`, to the nearest whole percent. */
export function wholePercent(part: number, whole: number): number {
  return prorate(100, part, whole) * (FULL_RATE / 100);
}
