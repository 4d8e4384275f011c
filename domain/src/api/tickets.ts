import type { InferType } from 'yup';
import { choice, exactly, id, name, note } from './fields';
import { listQuerySchema } from './paging';

export const ticketPriorities = ['low', 'normal', 'high'] as const;
export type TicketPriority = (typeof ticketPriorities)[number];

export const unresolvedTicketStatuses = ['open', 'inProgress'] as const;
export const ticketStatuses = [...unresolvedTicketStatuses, 'resolved', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

export const ticketFilters = ['unresolved', ...ticketStatuses] as const;
export type TicketFilter = (typeof ticketFilters)[number];

export const ticketInputSchema = exactly({
  id,
  subject: name,
  priority: choice(ticketPriorities),
  body: note,
});
export type TicketInput = InferType<typeof ticketInputSchema>;

export const ticketStatusSchema = exactly({ status: choice(ticketStatuses).required('required') });
export type TicketStatusInput = InferType<typeof ticketStatusSchema>;

export const ticketAssignmentSchema = exactly({ assigneeId: id.nullable().defined('required') });
export type TicketAssignment = InferType<typeof ticketAssignmentSchema>;

export const ticketQuerySchema = listQuerySchema.shape({
  status: choice(ticketFilters),
  priority: choice(ticketPriorities),
  assigneeId: id,
  createdBy: id,
});
export type TicketQuery = InferType<typeof ticketQuerySchema>;

export interface Ticket {
  id: string;
  subject: string;
  body: string;
  priority: TicketPriority;
  status: TicketStatus;
  assigneeId: string | null;
  createdBy: string;
  at: string;
}
