import type { Ticket, TicketInput, TicketQuery, TicketStatus } from '@mizan/domain/api/tickets';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useTickets(query: TicketQuery): LoadingList<Ticket> {
  return useServerList('/tickets', query);
}

export function useTicket(id: string): Loading<Ticket> {
  return useServerRecord(`/tickets/${id}`);
}

export function useOpenTicket(): (input: TicketInput) => Promise<Ticket> {
  const send = useSend();
  return (input) => send('POST', '/tickets', input);
}

export function useSetTicketStatus(id: string): (status: TicketStatus) => Promise<Ticket> {
  const send = useSend();
  return (status) => send('POST', `/tickets/${id}/status`, { status });
}

export function useAssignTicket(id: string): (assigneeId: string | null) => Promise<Ticket> {
  const send = useSend();
  return (assigneeId) => send('POST', `/tickets/${id}/assignee`, { assigneeId });
}
