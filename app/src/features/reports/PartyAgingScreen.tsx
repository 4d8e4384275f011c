import { bucketOf } from '@mizan/domain/aging';
import type { OpenItem } from '@mizan/domain/api/openItems';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { PartyAging } from '@mizan/domain/api/reports';
import type { Day } from '@mizan/domain/days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useToday } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { recordTitle } from '../../ui/recordTitle';
import { balanceChip } from '../parties/balanceChip';
import { AgeLines, bucketChip } from './parts/AgeLines';
import { noDebts } from './parts/emptyStates';
import { Summary } from './parts/Summary';
import { useOpenSource } from './parts/useOpenSource';
import { useReminder } from './parts/useReminder';
import { useAsOf, usePagedReport } from './queries';
import { strings } from './strings';

/** The documents behind one party's row in aging. */
export function PartyAgingScreen({ route }: ScreenProps<'PartyAging'>): ReactNode {
  const { partyId, kind } = route.params;
  const { asOf, query } = useAsOf(route.params.asOf);
  const format = useFormat();
  const today = useToday();
  const openSource = useOpenSource();
  const report = usePagedReport<OpenItem, PartyAging>(`aging/${partyId}`, query);
  const party = report.firstPage;

  return (
    <List
      from={report}
      header={party && <PartySummary party={party} kind={kind} asOf={asOf} />}
      empty={noDebts}
      renderItem={(item) => (
        <ListRow
          title={recordTitle(item, format)}
          details={[item.dueDate ? strings.dueOn(format.day(item.dueDate)) : format.day(item.date)]}
          amount={item.remaining}
          chip={bucketChip(bucketOf(item, party?.asOf ?? today), format)}
          onPress={openSource(item.kind, item.id)}
        />
      )}
    />
  );
}

interface Props {
  party: PartyAging;
  kind: PartyKind;
  asOf: Day | undefined;
}

function PartySummary({ party, kind, asOf }: Props): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const remind = useReminder(party, kind, asOf);
  const side = balanceChip({ kind, balance: party.balance });

  return (
    <Summary>
      <Headline
        title={party.name}
        amount={Math.abs(party.balance)}
        chip={{ label: `${side.label} ${strings.upTo(format.day(party.asOf))}`, tone: side.tone }}
      />
      {remind && <ActionButton label={strings.remind} glyph={MessageCircle} action={remind} />}
      <Button
        look="secondary"
        label={strings.statement}
        onPress={() => navigate('Statement', { partyId: party.id })}
      />
      <AgeLines ages={party} />
    </Summary>
  );
}
