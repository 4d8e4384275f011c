import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Filter } from '../../ui/lists/Filter';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { PartyList } from './PartyList';
import { strings, wordsOfKind } from './strings';

export function PartyListScreen({ navigation, route }: ScreenProps<'Parties'>): ReactNode {
  const { kind } = route.params;
  const [isArchived, setIsArchived] = useState<boolean>();
  const add = {
    label: wordsOfKind[kind].add,
    glyph: Plus,
    onPress: () => navigation.navigate('PartyEditor', { kind }),
  };
  useHeaderButton(add);

  return (
    <PartyList
      kind={kind}
      isArchived={isArchived}
      filters={
        <Filter
          title={common.status}
          allLabel={strings.activeOnes}
          options={[{ value: true, label: strings.archivedOnes }]}
          value={isArchived}
          onChange={setIsArchived}
        />
      }
      nextStep={add}
      onPress={({ id }) => navigation.navigate('Party', { id })}
    />
  );
}
