import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { leftToRight } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useUsers } from './queries';
import { strings } from './strings';
import { userChip } from './userChip';

export function UserListScreen({ navigation }: ScreenProps<'Users'>): ReactNode {
  useHeaderButton({
    label: strings.invite,
    glyph: UserPlus,
    onPress: () => navigation.navigate('UserEditor', {}),
  });

  return (
    <List
      from={useUsers()}
      empty={{ glyph: UserRound, title: strings.empty, hint: strings.emailHint }}
      renderItem={(user) => (
        <ListRow
          glyph={UserRound}
          tone={user.active ? 'accent' : 'muted'}
          title={user.displayName}
          details={[leftToRight(user.email)]}
          chip={userChip(user)}
          onPress={() => navigation.navigate('User', { id: user.id })}
        />
      )}
    />
  );
}
