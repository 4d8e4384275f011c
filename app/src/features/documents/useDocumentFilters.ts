import type { DocumentQuery } from '@mizan/domain/api/documents';
import { useState } from 'react';
import type { DocumentFilters } from '../../navigation/routes';
import { useRecordFilters, type RecordFilters } from '../../ui/lists/useRecordFilters';

export interface DocumentFiltering extends RecordFilters {
  query: DocumentQuery;
  setStatus(status: DocumentQuery['status']): void;
}

export function useDocumentFilters(initial: DocumentFilters): DocumentFiltering {
  const filters = useRecordFilters(initial);
  const [status, setStatus] = useState(initial.status);
  return {
    ...filters,
    query: { ...filters.query, status, partyId: initial.partyId },
    isFiltered: filters.isFiltered || status !== undefined,
    setStatus,
  };
}
