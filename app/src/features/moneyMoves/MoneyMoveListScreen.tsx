import type { MoneyMove } from '@mizan/domain/api/moneyMoves';
import { accountNames, moveNames } from '@mizan/domain/bookWords';
import type { Period } from '@mizan/domain/days';
import { useAtomValue } from 'jotai';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { branchFilterAtom } from '../../data/atoms';
import { useBranchName, useOwnBranches } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useMoneyBalances, useMoneyMoves } from './queries';
import { reversedChip, strings } from './strings';

export function MoneyMoveListScreen({ navigation }: ScreenProps<'MoneyMoves'>): ReactNode {
  const branchId = useAtomValue(branchFilterAtom);
  const [period, setPeriod] = useState<Period>();
  const moves = useMoneyMoves({ branchId, ...period });
  const add = {
    label: strings.newMove,
    glyph: Plus,
    onPress: () => navigation.navigate('MoneyMoveEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={moves}
      controls={
        <ListControls>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ListControls>
      }
      header={<Balances branchId={branchId} />}
      isFiltered={period !== undefined}
      empty={{ glyph: Landmark, title: strings.empty, hint: strings.emptyHint, nextStep: add }}
      renderItem={(move) => <MoveRow move={move} />}
    />
  );
}

function MoveRow({ move }: { move: MoneyMove }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const branchName = useBranchName();
  const hasBranches = useOwnBranches().length > 1;
  return (
    <ListRow
      title={moveNames[move.kind]}
      details={[format.day(move.date), hasBranches && branchName(move.branchId), move.note]}
      amount={move.amount}
      chip={move.reversedOn ? reversedChip : undefined}
      onPress={() => navigate('MoneyMove', { id: move.id })}
    />
  );
}

function Balances({ branchId }: { branchId: string | undefined }): ReactNode {
  const { navigate } = useAppNavigation();
  const balances = useMoneyBalances(branchId);
  return (
    <Column gap="lg" style={styles.balances}>
      <RowGroup title={strings.balancesNow}>
        {balances.map(({ account, closing }) => (
          <ListRow
            key={account}
            title={accountNames[account]}
            amount={closing}
            onPress={() => navigate('Ledger', { account })}
          />
        ))}
      </RowGroup>
      <Text role="heading" variant="label" color="muted">
        {strings.moves}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  balances: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
