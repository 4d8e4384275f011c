import type { Ticket, TicketAssignment, TicketStatusInput } from '@mizan/domain/api/tickets';
import { canHandleTicket, canSetTicketStatus } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { tickets } from '../../db/schema/tickets';
import { requireActiveColleague } from '../colleagues/queries';
import { findUser } from '../users/queries';
import { ticketAssigned, ticketStatusChanged } from './notices';
import { getTicket } from './queries';

export function setTicketStatus(
  context: Context,
  { status }: TicketStatusInput,
  id: string,
): Ticket {
  const before = getTicket(context, id);
  const author = findUser(context, before.createdBy);
  if (!canSetTicketStatus(context.actor, before, author, status)) throw new Refusal('notAllowed');
  if (status === before.status) return before;

  context.db.update(tickets).set({ status }).where(eq(tickets.id, id)).run();
  const ticket = { ...before, status };
  notify(context, ticketStatusChanged(context, ticket));
  return ticket;
}

export function assignTicket(
  context: Context,
  { assigneeId }: TicketAssignment,
  id: string,
): Ticket {
  const before = getTicket(context, id);
  const author = findUser(context, before.createdBy);
  if (!canHandleTicket(context.actor, before, author)) throw new Refusal('notAllowed');
  if (assigneeId === before.assigneeId) return before;
  if (assigneeId) requireActiveColleague(context, assigneeId, 'assigneeId');

  context.db.update(tickets).set({ assigneeId }).where(eq(tickets.id, id)).run();
  const ticket = { ...before, assigneeId };
  notify(context, ticketAssigned(context, ticket));
  return ticket;
}
