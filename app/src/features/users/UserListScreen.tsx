import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { List } from '../../ui/lists/List';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useUsers } from './queries';
import { strings } from './strings';
import { UserRow } from './UserRow';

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
        <UserRow user={user} onPress={() => navigation.navigate('User', { id: user.id })} />
      )}
    />
  );
}
