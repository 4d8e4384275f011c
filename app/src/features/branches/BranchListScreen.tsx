import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/Screen';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { strings } from './strings';

export function BranchListScreen({ navigation }: ScreenProps<'Branches'>): ReactNode {
  const { branches } = useProfile();
  useHeaderButton({
    label: strings.newBranch,
    glyph: Plus,
    onPress: () => navigation.navigate('BranchEditor', {}),
  });

  return (
    <Screen>
      <RowGroup>
        {branches.map((branch) => (
          <ListRow
            key={branch.id}
            glyph={Store}
            title={branch.name}
            chip={branch.archived ? { label: strings.archived, tone: 'muted' } : undefined}
            onPress={() => navigation.navigate('BranchEditor', { branch })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
