import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';

export function PartyLink({ id, name }: { id: string; name: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        glyph={UserRound}
        title={name}
        onPress={() => navigation.navigate('Party', { id })}
      />
    </RowGroup>
  );
}
