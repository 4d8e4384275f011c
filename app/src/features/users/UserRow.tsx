import type { User } from '@mizan/domain/api/users';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { ChipLook } from '../../ui/Chip';
import { leftToRight } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { roleNames, strings } from './strings';

export function UserRow({ user, onPress }: { user: User; onPress?(): void }): ReactNode {
  return (
    <ListRow
      glyph={UserRound}
      tone={user.active ? 'accent' : 'muted'}
      title={user.displayName}
      details={[leftToRight(user.email)]}
      chip={chipOf(user)}
      onPress={onPress}
    />
  );
}

function chipOf({ active, role }: User): ChipLook {
  if (!active) return { label: strings.inactive, tone: 'danger' };
  return { label: roleNames[role], tone: role === 'owner' ? 'accent' : 'muted' };
}
