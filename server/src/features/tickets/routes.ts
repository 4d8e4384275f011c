import { noInput } from '@mizan/domain/api/fields';
import {
  ticketAssignmentSchema,
  ticketInputSchema,
  ticketQuerySchema,
  ticketStatusSchema,
} from '@mizan/domain/api/tickets';
import { route } from '../../http/route';
import { commentRoutes } from '../comments/routes';
import { assignTicket, setTicketStatus } from './changeTicket';
import { openTicket } from './openTicket';
import { findTicketThread, getTicket, listTickets } from './queries';

export const ticketRoutes = [
  route.get('/tickets', ticketQuerySchema, listTickets),
  route.get('/tickets/:id', noInput, (context, _input, id) => getTicket(context, id)),
  route.create('/tickets', ticketInputSchema, openTicket),
  route.post('/tickets/:id/status', ticketStatusSchema, setTicketStatus),
  route.post('/tickets/:id/assignee', ticketAssignmentSchema, assignTicket),
  ...commentRoutes('/tickets/:id/comments', findTicketThread),
];
