import type { StockCountLine } from '@mizan/domain/api/stockCounts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { differenceChip } from '../counting/differenceChip';
import { CountSummary } from './CountSummary';
import { useCount } from './queries';
import { strings } from './strings';

export function CountScreen({ route }: ScreenProps<'StockCount'>): ReactNode {
  return (
    <Loaded from={useCount(route.params.id)}>
      {(count) => (
        <List
          from={{ data: count.lines.map((line) => ({ id: line.productId, line })), error: null }}
          header={<CountSummary count={count} />}
          empty={{ glyph: ClipboardList, title: strings.empty, hint: strings.emptyHint }}
          renderItem={({ line }) => <DifferenceRow line={line} />}
        />
      )}
    </Loaded>
  );
}

function DifferenceRow({ line }: { line: StockCountLine }): ReactNode {
  const { productId, name, unit, counted, difference, value, isOutdated } = line;
  const { navigate } = useAppNavigation();
  const format = useFormat();

  return (
    <ListRow
      title={name}
      details={[
        strings.counted(format.quantity(counted)),
        difference !== 0 && strings.expected(format.quantity(counted - difference)),
      ]}
      amount={value ? Math.abs(value) : undefined}
      chip={
        isOutdated
          ? { label: strings.outdated, tone: 'muted' }
          : differenceChip(difference, (qty) => `${format.quantity(qty)} ${unit}`)
      }
      onPress={() => navigate('Product', { id: productId })}
    />
  );
}
