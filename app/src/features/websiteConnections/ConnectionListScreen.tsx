import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { deliveryChip } from './LastDelivery';
import { useConnections } from './queries';
import { kindNames, strings } from './strings';

export function ConnectionListScreen({ navigation }: ScreenProps<'WebsiteConnections'>): ReactNode {
  const branchName = useBranchName();
  const add = {
    label: strings.newConnection,
    glyph: Plus,
    onPress: () => navigation.navigate('WebsiteConnectionEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={useConnections()}
      empty={{ glyph: Globe, title: strings.empty, hint: strings.emptyHint, nextStep: add }}
      renderItem={({ id, kind, branchId, lastDelivery }) => (
        <ListRow
          glyph={Globe}
          title={kindNames[kind]}
          details={[branchName(branchId)]}
          chip={deliveryChip(lastDelivery)}
          onPress={() => navigation.navigate('WebsiteConnection', { id })}
        />
      )}
    />
  );
}
