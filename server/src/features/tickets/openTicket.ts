import type { Ticket, TicketInput } from '@mizan/domain/api/tickets';
import { toSearchText } from '@mizan/domain/arabicText';
import { listTeam } from '../../changes/audience';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { tickets } from '../../db/schema/tickets';
import { ticketOpened } from './notices';

export function openTicket(context: Context, input: TicketInput): Ticket {
  const { id = newId(), subject, body = '', priority = 'normal' } = input;
  const ticket: Ticket = {
    id,
    subject,
    body,
    priority,
    status: 'open',
    assigneeId: null,
    createdBy: context.actor.id,
    at: context.now.toISOString(),
  };
  context.db
    .insert(tickets)
    .values({ ...ticket, companyId: context.company.id, searchText: toSearchText(subject, body) })
    .run();

  notify(context, ticketOpened(context, listTeam(context), ticket));
  return ticket;
}
