import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { PartyList } from './PartyList';
import { wordsOfKind } from './strings';

export function PartyListScreen({ navigation, route }: ScreenProps<'Parties'>): ReactNode {
  const { kind } = route.params;
  const add = {
    label: wordsOfKind[kind].add,
    glyph: Plus,
    onPress: () => navigation.navigate('PartyEditor', { kind }),
  };
  useHeaderButton(add);

  return (
    <PartyList
      kind={kind}
      nextStep={add}
      onPress={({ id }) => navigation.navigate('Party', { id })}
    />
  );
}
