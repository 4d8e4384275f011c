import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { leftToRight } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useUsers } from './queries';
import { roleNames, strings } from './strings';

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
          title={user.displayName}
          details={[leftToRight(user.email)]}
          chip={
            user.active
              ? { label: roleNames[user.role], tone: 'muted' }
              : { label: strings.inactive, tone: 'danger' }
          }
          onPress={
            user.role === 'owner' ? undefined : () => navigation.navigate('UserEditor', { user })
          }
        />
      )}
    />
  );
}
