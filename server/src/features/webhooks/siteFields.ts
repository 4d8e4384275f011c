import { prorate, QUANTITY_DECIMALS } from '@mizan/domain/money';
import { mixed } from 'yup';

/** Websites write the same field as 18.5 or as "18.50". */
export type NumberOrText = number | string;

export const numberOrText = mixed(
  (value): value is NumberOrText => typeof value === 'number' || typeof value === 'string',
);

export const decimal = numberOrText.test(
  'decimal',
  'notANumber',
  (value) => value == null || /^-?\d{1,11}(\.\d+)?$/.test(String(value)),
);

/** Works on the digits, since 19.99 × 100 is not 1999 in floating point. Nothing counts as zero. */
export function toInteger(value: NumberOrText | null | undefined, decimals: number): number {
  const [whole, fraction = ''] = String(value ?? 0).split('.');
  // The first digit that is dropped decides the rounding.
  const tenths = Number(whole + fraction.padEnd(decimals + 1, '0').slice(0, decimals + 1));
  return prorate(tenths, 1, 10);
}

export function toQuantity(value: NumberOrText): number {
  return toInteger(value, QUANTITY_DECIMALS);
}
