import type { Expense } from '@mizan/domain/api/expenses';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useBranchName, useOwnBranches } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { methodNames } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useQueuedFirst } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { reversedChip } from '../reversals/strings';
import { useExpenses } from './queries';
import { strings } from './strings';

export function ExpenseListScreen({ navigation, route }: ScreenProps<'Expenses'>): ReactNode {
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState(route.params.search ?? '');
  const [period, setPeriod] = useState(route.params.period);
  const search = useDebouncedSearch(typed);
  const query = { branchId, search, ...period };
  const expenses = useQueuedFirst(['expense'], query, useExpenses(query));
  const add = {
    label: strings.add,
    glyph: Plus,
    onPress: () => navigation.navigate('ExpenseEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={expenses}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ListControls>
      }
      isFiltered={Boolean(search ?? period ?? branchId)}
      empty={{ glyph: Wallet, title: strings.empty, hint: strings.emptyHint, nextStep: add }}
      renderItem={(item) =>
        'entry' in item ? <QueuedRow entry={item.entry} /> : <ExpenseRow expense={item} />
      }
    />
  );
}

function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const branchName = useBranchName();
  const hasBranches = useOwnBranches().length > 1;
  return (
    <ListRow
      title={expense.category}
      details={[
        format.day(expense.date),
        hasBranches && branchName(expense.branchId),
        expense.note,
      ]}
      amount={expense.amount}
      chip={
        expense.reversedOn ? reversedChip : { label: methodNames[expense.method], tone: 'muted' }
      }
      onPress={() => navigation.navigate('Expense', { id: expense.id })}
    />
  );
}
