import type { EInvoice } from '@mizan/domain/api/eInvoicing';
import type { ChipLook } from '../../ui/Chip';
import { stateChips, strings } from './strings';

export function stateChip({
  state,
  needsClearance,
}: Pick<EInvoice, 'state' | 'needsClearance'>): ChipLook {
  const chip = stateChips[state];
  if (state === 'accepted') {
    return { ...chip, label: needsClearance ? strings.cleared : strings.reported };
  }
  if (state === 'waiting' && needsClearance) return { ...chip, label: strings.awaitingClearance };
  return chip;
}
