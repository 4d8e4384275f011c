import type { VoucherSummary } from '@mizan/domain/api/vouchers';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { RecordControls } from '../../ui/lists/RecordControls';
import { useRecordFilters } from '../../ui/lists/useRecordFilters';
import { common, methodNames } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useQueuedFirst } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { reversedChip } from '../reversals/strings';
import { useVouchers } from './queries';
import { strings, wordsOfType } from './strings';

export function VoucherListScreen({ navigation, route }: ScreenProps<'Vouchers'>): ReactNode {
  const { type, partyId } = route.params;
  const filters = useRecordFilters(route.params);
  const query = { ...filters.query, type, partyId };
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
      controls={<RecordControls filters={filters} searchLabel={strings.search} />}
      isFiltered={filters.isFiltered}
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
      details={[format.day(voucher.date), common.numbered(format.digits(voucher.number))]}
      amount={voucher.amount}
      chip={
        voucher.reversedOn ? reversedChip : { label: methodNames[voucher.method], tone: 'muted' }
      }
      onPress={() => navigation.navigate('Voucher', { id: voucher.id })}
    />
  );
}
