import type { Readiness } from '@mizan/domain/api/readiness';
import { useServerRecord } from '../../data/reads';

export function useReadiness(branchId: string): Readiness | undefined {
  return useServerRecord<Readiness>(`/branches/${branchId}/readiness`).data;
}
