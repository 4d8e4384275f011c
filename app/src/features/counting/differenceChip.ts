import { differenceText } from '@mizan/domain/differences';
import type { ChipLook } from '../../ui/Chip';

export function differenceChip(difference: number, write: (size: number) => string): ChipLook {
  const label = differenceText(difference, write);
  if (difference === 0) return { label, tone: 'accent' };
  return { label, tone: difference < 0 ? 'danger' : 'warning' };
}
