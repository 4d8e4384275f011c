import type { LocalParty } from '../../data/replica/parties';
import type { ChipLook } from '../../ui/Chip';
import { stateChips } from '../outbox/strings';
import { strings } from './strings';

/** Says in words who owes whom, so that no balance needs a minus sign. */
export function balanceChip({
  kind,
  balance,
  isQueued,
}: Pick<LocalParty, 'kind' | 'balance' | 'isQueued'>): ChipLook {
  if (isQueued) return stateChips.waiting;
  if (balance === 0) return { label: strings.settled, tone: 'muted' };
  const owesUs = kind === 'customer' ? balance > 0 : balance < 0;
  return owesUs
    ? { label: strings.owes, tone: 'warning' }
    : { label: strings.isOwed, tone: 'info' };
}
