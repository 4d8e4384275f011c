import type { DocumentQuery, DocumentSummary } from '@mizan/domain/api/documents';
import type { DocumentStatus } from '@mizan/domain/documentStatus';
import type { ReactNode } from 'react';
import type { LoadingList } from '../../data/reads';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation } from '../../navigation/routes';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { RecordControls } from '../../ui/lists/RecordControls';
import type { Option } from '../../ui/options';
import { common } from '../../ui/strings';
import type { QueuedItem } from '../outbox/queries';
import { QueuedRow } from '../outbox/QueuedRow';
import { DocumentRow } from './DocumentRow';
import { statusChips, strings } from './strings';
import type { DocumentFiltering } from './useDocumentFilters';

interface Props {
  from: LoadingList<DocumentSummary | QueuedItem>;
  filters: DocumentFiltering;
  searchLabel: string;
  /** Without any, the list has no status filter. */
  statuses?: (DocumentStatus | 'held')[];
  empty: EmptyStateProps;
}

export function DocumentList({ from, filters, searchLabel, statuses, empty }: Props): ReactNode {
  const navigation = useAppNavigation();

  return (
    <List
      from={from}
      controls={
        <RecordControls filters={filters} searchLabel={searchLabel}>
          {statuses && (
            <Filter
              title={common.status}
              allLabel={strings.anyStatus}
              options={statusOptions(statuses)}
              value={filters.query.status}
              onChange={filters.setStatus}
            />
          )}
        </RecordControls>
      }
      isFiltered={filters.isFiltered}
      empty={empty}
      renderItem={(item) =>
        'entry' in item ? (
          <QueuedRow entry={item.entry} />
        ) : (
          <DocumentRow document={item} onPress={() => openRecord(navigation, item.kind, item.id)} />
        )
      }
    />
  );
}

function statusOptions(statuses: (DocumentStatus | 'held')[]): Option<DocumentQuery['status']>[] {
  return [
    { value: 'unpaid', label: strings.unpaid },
    ...statuses.map((value) => ({ value, label: statusChips[value].label })),
  ];
}
