import type { AuditEntry } from '@mizan/domain/api/audit';
import { useServerList, type LoadingList } from '../../data/reads';

export function useAuditLog(): LoadingList<AuditEntry> {
  return useServerList('/audit-log');
}
