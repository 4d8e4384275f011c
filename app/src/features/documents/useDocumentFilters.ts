import type { DocumentQuery } from '@mizan/domain/api/documents';
import type { Period } from '@mizan/domain/days';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import type { DocumentFilters } from '../../navigation/routes';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';

export interface DocumentFiltering {
  query: DocumentQuery;
  typed: string;
  period: Period | undefined;
  setTyped(typed: string): void;
  setStatus(status: DocumentQuery['status']): void;
  setPeriod(period: Period | undefined): void;
}

export function useDocumentFilters(initial: DocumentFilters): DocumentFiltering {
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState(initial.status);
  const [period, setPeriod] = useState(initial.period);
  const search = useDebouncedSearch(typed);
  const query = { search, status, branchId, partyId: initial.partyId, ...period };
  return { query, typed, period, setTyped, setStatus, setPeriod };
}
