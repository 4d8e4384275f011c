import type { PartyKind } from '@mizan/domain/api/parties';
import { owedToCompany } from '@mizan/domain/balances';
import type { LocalParty } from '../../data/replica/parties';
import type { ChipLook } from '../../ui/Chip';
import type { Format } from '../../ui/format';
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
  return owedToCompany(kind, balance) > 0
    ? { label: strings.owes, tone: 'warning' }
    : { label: strings.isOwed, tone: 'info' };
}

/** Such as ٦٩٫٠٠ عليه. */
export function balanceText(kind: PartyKind, balance: number, format: Format): string {
  const amount = format.amount(Math.abs(balance));
  return balance === 0 ? amount : `${amount} ${balanceChip({ kind, balance }).label}`;
}
