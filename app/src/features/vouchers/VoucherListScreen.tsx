import type { VoucherSummary } from '@mizan/domain/api/vouchers';
import { useAtomValue } from 'jotai';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { common, methodNames } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useQueuedFirst } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { reversedChip } from '../reversals/strings';
import { useVouchers } from './queries';
import { strings, wordsOfType } from './strings';

export function VoucherListScreen({ navigation, route }: ScreenProps<'Vouchers'>): ReactNode {
  const { type, partyId } = route.params;
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState('');
  const [period, setPeriod] = useState(route.params.period);
  const search = useDebouncedSearch(typed);
  const query = { type, partyId, branchId, search, ...period };
  const vouchers = useQueuedFirst(['voucher'], query, useVouchers(query));
  const add = {
    label: wordsOfType[type].add,
    glyph: Plus,
    onPress: () => navigation.navigate('VoucherEditor', { initial: { type, partyId } }),
  };
  useHeaderButton(add);

  return (
    <List
      from={vouchers}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ListControls>
      }
      isFiltered={Boolean(search ?? period ?? branchId)}
      empty={{
        glyph: type === 'receipt' ? ArrowDownToLine : ArrowUpFromLine,
        title: strings.empty,
        hint: wordsOfType[type].emptyHint,
        nextStep: add,
      }}
      renderItem={(item) =>
        'entry' in item ? <QueuedRow entry={item.entry} /> : <VoucherRow voucher={item} />
      }
    />
  );
}

function VoucherRow({ voucher }: { voucher: VoucherSummary }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <ListRow
      title={voucher.partyName}
      details={[common.numbered(format.digits(voucher.number)), format.day(voucher.date)]}
      amount={voucher.amount}
      chip={
        voucher.reversedOn ? reversedChip : { label: methodNames[voucher.method], tone: 'muted' }
      }
      onPress={() => navigation.navigate('Voucher', { id: voucher.id })}
    />
  );
}
