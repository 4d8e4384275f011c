import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';

/** A valid quantity times a valid cost can still pass what a number holds exactly. */
export function requirePostable(amount: number): void {
  if (Math.abs(amount) > limits.amount) throw new Refusal('totalTooLarge');
}
