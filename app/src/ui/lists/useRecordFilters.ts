import type { Period } from '@mizan/domain/days';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useDebouncedSearch } from './useDebouncedSearch';

export interface RecordFilters {
  /** What the server is asked for. */
  query: Partial<Period> & { search?: string; branchId?: string };
  isFiltered: boolean;
  typed: string;
  period: Period | undefined;
  setTyped(typed: string): void;
  setPeriod(period: Period | undefined): void;
}

/** The search, period and branch of a list of dated records. `RecordControls` shows them. */
export function useRecordFilters(initial: { search?: string; period?: Period }): RecordFilters {
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState(initial.search ?? '');
  const [period, setPeriod] = useState(initial.period);
  const search = useDebouncedSearch(typed);
  const query = { search, branchId, ...period };
  const isFiltered = Boolean(search ?? period ?? branchId);
  return { query, isFiltered, typed, period, setTyped, setPeriod };
}
