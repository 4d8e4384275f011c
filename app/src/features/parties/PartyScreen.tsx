import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useLayoutEffect, type ReactNode } from 'react';
import type { LocalParty } from '../../data/replica/parties';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Headline } from '../../ui/Headline';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useQueuedEntry } from '../outbox/queries';
import { QueuedActions } from '../outbox/QueuedActions';
import { balanceChip } from './balanceChip';
import { DeleteButton, RestoreButton, TradeButtons } from './PartyButtons';
import { PartyContact } from './PartyContact';
import { PartyCredit } from './PartyCredit';
import { PartyRecords } from './PartyRecords';
import { useParty } from './queries';
import { strings, wordsOfKind } from './strings';

export function PartyScreen({ route }: ScreenProps<'Party'>): ReactNode {
  return (
    <Loaded from={useParty(route.params.id)}>{(party) => <PartyDetail party={party} />}</Loaded>
  );
}

function PartyDetail({ party }: { party: LocalParty }): ReactNode {
  const navigation = useAppNavigation();
  const entry = useQueuedEntry(party.id).data;
  const { kind, archived, isQueued } = party;
  const edit = (): void => navigation.navigate('PartyEditor', { kind, party });
  useHeaderButton(!entry && { label: common.edit, glyph: Pencil, onPress: edit });
  useLayoutEffect(() => {
    navigation.setOptions({ title: wordsOfKind[kind].one });
  }, [navigation, kind]);

  // Archiving starts the screen again from its top, where it says what happened.
  return (
    <Screen key={String(archived)}>
      <Headline title={party.name} amount={Math.abs(party.balance)} chip={balanceChip(party)} />
      {entry && <QueuedActions entry={entry} onEdit={edit} />}
      {archived && <Banner tone="muted" glyph={Archive} text={strings.archived} />}
      {archived ? <RestoreButton party={party} /> : <TradeButtons party={party} />}
      {!isQueued && <PartyRecords party={party} />}
      <PartyCredit party={party} />
      <PartyContact party={party} />
      {!isQueued && !archived && <DeleteButton party={party} />}
    </Screen>
  );
}
