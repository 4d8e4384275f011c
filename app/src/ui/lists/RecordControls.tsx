import type { ReactNode } from 'react';
import { BranchFilter } from './BranchFilter';
import { ListControls } from './ListControls';
import { PeriodFilter } from './PeriodFilter';
import type { RecordFilters } from './useRecordFilters';

interface Props {
  filters: RecordFilters;
  searchLabel: string;
  /** A filter that only this list has. */
  children?: ReactNode;
}

export function RecordControls({ filters, searchLabel, children }: Props): ReactNode {
  return (
    <ListControls search={{ label: searchLabel, value: filters.typed, onChange: filters.setTyped }}>
      {children}
      <PeriodFilter value={filters.period} onChange={filters.setPeriod} />
      <BranchFilter />
    </ListControls>
  );
}
