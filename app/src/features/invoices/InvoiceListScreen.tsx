import type { DocumentQuery } from '@mizan/domain/api/documents';
import { useAtomValue } from 'jotai';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useAppNavigation, type DocumentFilters, type ScreenProps } from '../../navigation/routes';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { useSettled } from '../../ui/lists/useSettled';
import type { Option } from '../../ui/options';
import { common } from '../../ui/strings';
import { DocumentRow } from '../documents/DocumentRow';
import { statusChips } from '../documents/strings';
import { useQueuedFirst } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { useInvoices } from './queries';
import { strings } from './strings';

const statuses = ['issued', 'partPaid', 'paid', 'draft', 'held', 'void'] as const;
const statusOptions: Option<DocumentQuery['status']>[] = [
  { value: 'unpaid', label: strings.unpaid },
  ...statuses.map((value) => ({ value, label: statusChips[value].label })),
];

export function SalesTab(): ReactNode {
  return <InvoiceList initial={{}} />;
}

export function InvoiceListScreen({ route }: ScreenProps<'Invoices'>): ReactNode {
  return <InvoiceList initial={route.params} />;
}

function InvoiceList({ initial }: { initial: DocumentFilters }): ReactNode {
  const navigation = useAppNavigation();
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState(initial.status);
  const [period, setPeriod] = useState(initial.period);
  const search = useSettled(typed);
  const invoices = useInvoices({ search, status, branchId, partyId: initial.partyId, ...period });
  const nextStep = {
    label: strings.newInvoice,
    onPress: () => navigation.navigate('InvoiceEditor', {}),
  };

  return (
    <List
      from={useQueuedFirst('invoice', invoices)}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <Filter
            title={common.status}
            allLabel={strings.anyStatus}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ListControls>
      }
      isFiltered={Boolean(search ?? status ?? period ?? branchId)}
      empty={{ glyph: ReceiptText, title: strings.empty, hint: strings.emptyHint, nextStep }}
      renderItem={(item) =>
        'entry' in item ? (
          <QueuedRow entry={item.entry} />
        ) : (
          <DocumentRow
            document={item}
            onPress={() => navigation.navigate('Invoice', { id: item.id })}
          />
        )
      }
    />
  );
}
