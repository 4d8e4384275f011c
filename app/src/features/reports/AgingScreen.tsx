import { agingBuckets, amountDue } from '@mizan/domain/aging';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { AgedParty, Aging } from '@mizan/domain/api/reports';
import { accountOfParty } from '@mizan/domain/balances';
import { accountNames } from '@mizan/domain/bookWords';
import type { Day } from '@mizan/domain/days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Column, Row } from '../../ui/layout';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { useColors } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { balanceChip } from '../parties/balanceChip';
import { AgeLines, bucketChip } from './parts/AgeLines';
import { AsOfFilter } from './parts/AsOfFilter';
import { noDebts } from './parts/emptyStates';
import { ReportControls } from './parts/ReportControls';
import { Summary } from './parts/Summary';
import { useReminder } from './parts/useReminder';
import { useAsOf, usePagedReport } from './queries';
import { agingTitles, strings } from './strings';

const oldestFirst = agingBuckets.filter((bucket) => bucket !== 'credit').reverse();

export function AgingScreen({ route }: ScreenProps<'Aging'>): ReactNode {
  const { kind } = route.params;
  const { asOf, setAsOf, query } = useAsOf();
  const report = usePagedReport<AgedParty, Aging>('aging', { ...query, kind });
  const totals = report.firstPage?.totals;

  return (
    <List
      from={report}
      controls={
        <ReportControls report="aging" title={agingTitles[kind]} query={{ ...query, kind }}>
          <AsOfFilter value={asOf} onChange={setAsOf} />
          <BranchFilter />
        </ReportControls>
      }
      header={
        totals && (
          <Summary>
            <Headline title={accountNames[accountOfParty[kind]]} amount={totals.balance} />
            <AgeLines ages={totals} />
          </Summary>
        )
      }
      empty={noDebts}
      renderItem={(party) => <PartyRow party={party} kind={kind} asOf={asOf} />}
    />
  );
}

interface RowProps {
  party: AgedParty;
  kind: PartyKind;
  asOf: Day | undefined;
}

function PartyRow({ party, kind, asOf }: RowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const colors = useColors();
  const format = useFormat();
  const remind = useReminder(party, kind, asOf);
  const { run, failure } = useAction();
  const due = amountDue(party);
  const oldest = oldestFirst.find((bucket) => party[bucket] !== 0) ?? 'credit';

  return (
    <Row style={[styles.row, { backgroundColor: colors.surface }]}>
      <Column fills>
        <ListRow
          title={party.name}
          details={[due > 0 && strings.amountDue(format.amount(due)), failure]}
          amount={Math.abs(party.balance)}
          chip={
            party.balance < 0
              ? balanceChip({ kind, balance: party.balance })
              : bucketChip(oldest, format)
          }
          onPress={() => navigate('PartyAging', { partyId: party.id, kind, asOf })}
        />
      </Column>
      {kind === 'customer' && !asOf && (
        <Column style={styles.reminder}>
          {remind && (
            <IconButton
              label={strings.remindParty(party.name)}
              glyph={MessageCircle}
              onPress={() => run(remind)}
            />
          )}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  reminder: { width: 48 },
});
