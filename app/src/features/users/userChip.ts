import type { User } from '@mizan/domain/api/users';
import type { ChipLook } from '../../ui/Chip';
import { roleNames, strings } from './strings';

export function userChip({ active, role }: User): ChipLook {
  if (!active) return { label: strings.inactive, tone: 'danger' };
  return { label: roleNames[role], tone: role === 'owner' ? 'accent' : 'muted' };
}
