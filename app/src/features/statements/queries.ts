import type { StatementLine, StatementScope, StatementTotals } from '@mizan/domain/api/statements';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';

export function useStatement(partyId: string, scope: StatementScope): LoadingList<StatementLine> {
  return useServerList(`/parties/${partyId}/statement`, { ...scope, newestFirst: 'true' });
}

export function useStatementTotals(
  partyId: string,
  scope: StatementScope,
): Loading<StatementTotals> {
  return useServerRecord(`/parties/${partyId}/statement-totals`, scope);
}
