import type { Expense } from '@mizan/domain/api/expenses';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useBranchName, useOwnBranches } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { RecordControls } from '../../ui/lists/RecordControls';
import { useRecordFilters } from '../../ui/lists/useRecordFilters';
import { methodNames } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useQueuedFirst } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { reversedChip } from '../reversals/strings';
import { useExpenses } from './queries';
import { strings } from './strings';

export function ExpenseListScreen({ navigation, route }: ScreenProps<'Expenses'>): ReactNode {
  const filters = useRecordFilters(route.params);
  const expenses = useQueuedFirst(['expense'], filters.query, useExpenses(filters.query));
  const add = {
    label: strings.add,
    glyph: Plus,
    onPress: () => navigation.navigate('ExpenseEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={expenses}
      controls={<RecordControls filters={filters} searchLabel={strings.search} />}
      isFiltered={filters.isFiltered}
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
