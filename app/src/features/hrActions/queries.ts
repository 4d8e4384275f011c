import type { HrAction, HrActionInput, HrActionQuery } from '@mizan/domain/api/hrActions';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useHrActions(query: HrActionQuery): LoadingList<HrAction> {
  return useServerList('/hr-actions', query);
}

export function useHrAction(id: string): Loading<HrAction> {
  return useServerRecord(`/hr-actions/${id}`);
}

export function useIssueHrAction(): (input: HrActionInput) => Promise<HrAction> {
  const send = useSend();
  return (input) => send('POST', '/hr-actions', input);
}
