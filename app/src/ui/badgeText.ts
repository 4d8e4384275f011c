import type { Format } from './format';

const LARGEST_SHOWN = 99;

/** A count that is short enough for the corner of an icon. */
export function badgeText(count: number, format: Format): string {
  return format.digits(count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count);
}
