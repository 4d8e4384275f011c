import type { Party } from '@mizan/domain/api/parties';
import type { StatementScope } from '@mizan/domain/api/statements';
import { useAtomValue } from 'jotai';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { branchFilterAtom } from '../../data/atoms';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Column } from '../../ui/layout';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { space } from '../../ui/tokens';
import { useQueuedFirst } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { balanceChip, balanceText } from '../parties/balanceChip';
import { VoucherButton } from '../parties/PartyButtons';
import { useParty } from '../parties/queries';
import { useStatement, useStatementTotals } from './queries';
import { StatementPaper } from './StatementPaper';
import { StatementRow } from './StatementRow';
import { strings } from './strings';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { partyId } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  const scope = { ...period, branchId: useAtomValue(branchFilterAtom) };
  const lines = useQueuedFirst(
    ['invoice', 'voucher'],
    { ...scope, partyId, withoutDrafts: true },
    useStatement(partyId, scope),
  );

  return (
    <Loaded from={useParty(partyId)}>
      {(party) => (
        <List
          from={lines}
          controls={
            <ListControls>
              <PeriodFilter value={period} onChange={setPeriod} />
              <BranchFilter />
            </ListControls>
          }
          header={<StatementSummary party={party} scope={scope} />}
          empty={{ glyph: ScrollText, title: strings.empty, hint: strings.emptyHint }}
          renderItem={(item) =>
            'entry' in item ? (
              <QueuedRow entry={item.entry} />
            ) : (
              <StatementRow line={item} kind={party.kind} />
            )
          }
        />
      )}
    </Loaded>
  );
}

function StatementSummary({ party, scope }: { party: Party; scope: StatementScope }): ReactNode {
  const format = useFormat();
  const totals = useStatementTotals(party.id, scope).data;
  const { kind } = party;

  return (
    <Column gap="md" style={styles.summary}>
      {totals && (
        <>
          <Headline
            title={party.name}
            amount={Math.abs(totals.closing)}
            chip={balanceChip({ kind, balance: totals.closing })}
          />
          <Card>
            <Fact
              label={strings.opening}
              value={scope.from && balanceText(kind, totals.opening, format)}
            />
            <Fact label={strings.added} value={format.money(totals.added)} />
            <Fact label={strings.deducted} value={format.money(totals.deducted)} />
            <Fact
              label={strings.otherBranches}
              value={totals.otherBranches !== 0 && balanceText(kind, totals.otherBranches, format)}
            />
          </Card>
        </>
      )}
      <VoucherButton party={party} />
      {totals && <StatementPaper party={party} scope={scope} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
