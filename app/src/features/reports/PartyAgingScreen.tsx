import { bucketOf } from '@mizan/domain/aging';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { PartyAging } from '@mizan/domain/api/reports';
import type { Day } from '@mizan/domain/days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { recordTitle } from '../../ui/recordTitle';
import { Screen } from '../../ui/Screen';
import { AgeLines, bucketChip } from './parts/AgeLines';
import { useOpenSource } from './parts/useOpenSource';
import { useReminder } from './parts/useReminder';
import { useAsOf, useReport } from './queries';
import { strings } from './strings';

/** The documents behind one party's row in aging. */
export function PartyAgingScreen({ route }: ScreenProps<'PartyAging'>): ReactNode {
  const { partyId, kind } = route.params;
  const { asOf, query } = useAsOf(route.params.asOf);
  const report = useReport<PartyAging>(`aging/${partyId}`, query);
  return (
    <Screen>
      <Loaded from={report}>{(party) => <Debts party={party} kind={kind} asOf={asOf} />}</Loaded>
    </Screen>
  );
}

interface Props {
  party: PartyAging;
  kind: PartyKind;
  asOf: Day | undefined;
}

function Debts({ party, kind, asOf }: Props): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const openSource = useOpenSource();
  const remind = useReminder(party, kind, asOf);

  return (
    <>
      <Headline
        title={party.name}
        amount={party.balance}
        chip={{ label: strings.upTo(format.day(party.asOf)), tone: 'muted' }}
      />
      {remind && <ActionButton label={strings.remind} glyph={MessageCircle} action={remind} />}
      <AgeLines ages={party} />
      <RowGroup title={strings.openDocuments}>
        {party.items.map((item) => (
          <ListRow
            key={item.id}
            title={recordTitle(item, format)}
            details={[
              item.dueDate ? strings.dueOn(format.day(item.dueDate)) : format.day(item.date),
            ]}
            amount={item.remaining}
            chip={bucketChip(bucketOf(item, party.asOf), format)}
            onPress={openSource(item.kind, item.id)}
          />
        ))}
      </RowGroup>
      <Button
        look="secondary"
        label={strings.statement}
        onPress={() => navigate('Statement', { partyId: party.id })}
      />
    </>
  );
}
