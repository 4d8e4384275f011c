import type {
  LeaveDecision,
  LeaveInput,
  LeaveQuery,
  LeaveRequest,
} from '@mizan/domain/api/leaveRequests';
import { useDevice } from '../../data/phone';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useLeaveRequests(query: LeaveQuery): LoadingList<LeaveRequest> {
  return useServerList('/leave-requests', query);
}

export function useLeaveRequest(id: string): Loading<LeaveRequest> {
  return useServerRecord(`/leave-requests/${id}`);
}

export function useRequestLeave(): (input: LeaveInput) => Promise<LeaveRequest> {
  const send = useSend();
  return (input) => send('POST', '/leave-requests', input);
}

export function useDecideLeave(id: string): (status: LeaveDecision['status']) => Promise<void> {
  const device = useDevice();
  const send = useSend();
  return async (status) => {
    await send('POST', `/leave-requests/${id}/decision`, { status });
    device.signalSuccess();
  };
}

export function useWithdrawLeave(id: string): () => Promise<LeaveRequest> {
  const send = useSend();
  return () => send('POST', `/leave-requests/${id}/withdrawal`);
}
