import { paymentMethods } from '@mizan/domain/accounts';
import { units } from '../amounts';

export const anyMethod = (random) => random.pick(paymentMethods);

/** Whole units, or a weight that makes the rounding matter. */
export const anyQuantity = (random) =>
  random.chance(0.6) ? units(random.between(1, 9)) : random.between(1, units(9));

export const allOrPart = (random, whole) => (random.chance(0.4) ? whole : random.between(1, whole));
