import type { Ticket, TicketStatus } from '@mizan/domain/api/tickets';
import type { User } from '@mizan/domain/api/users';
import { exceptActor, orOwner } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

const statusTitles: Record<TicketStatus, string> = {
  open: 'أُعيد فتح تذكرتك',
  inProgress: 'تذكرتك قيد المعالجة',
  resolved: 'حُلّت تذكرتك',
  closed: 'أُغلقت تذكرتك',
};

export function ticketOpened(context: Context, team: User[], ticket: Ticket): AddressedNotice {
  const agents = team.filter((user) => user.isSupportAgent).map(({ id }) => id);
  const otherAgents = exceptActor(context, agents);
  return {
    ...about(context, ticket),
    to: exceptActor(context, orOwner(context, otherAgents)),
    type: 'ticketOpened',
    title: ticket.priority === 'high' ? 'تذكرة دعم عاجلة' : 'تذكرة دعم جديدة',
  };
}

export function ticketStatusChanged(context: Context, ticket: Ticket): AddressedNotice {
  return {
    ...about(context, ticket),
    to: exceptActor(context, [ticket.createdBy]),
    type: 'ticketStatusChanged',
    title: statusTitles[ticket.status],
  };
}

export function ticketAssigned(context: Context, ticket: Ticket): AddressedNotice {
  return {
    ...about(context, ticket),
    to: exceptActor(context, ticket.assigneeId ? [ticket.assigneeId] : []),
    type: 'ticketAssigned',
    title: 'أُسندت إليك تذكرة',
  };
}

function about(
  { actor }: Context,
  ticket: Ticket,
): Pick<AddressedNotice, 'body' | 'refType' | 'refId'> {
  return {
    body: `${ticket.subject}، بواسطة ${actor.displayName}`,
    refType: 'ticket',
    refId: ticket.id,
  };
}
