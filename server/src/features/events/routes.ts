import {
  calendarQuerySchema,
  eventChangesSchema,
  eventInputSchema,
  eventQuerySchema,
} from '@mizan/domain/api/events';
import { noInput } from '@mizan/domain/api/fields';
import { route } from '../../http/route';
import { getCalendarMonth, getEvent, listEvents } from './queries';
import { addEvent, changeEvent, deleteEvent } from './saveEvent';

export const eventRoutes = [
  route.get('/calendar', calendarQuerySchema, getCalendarMonth),
  route.get('/events', eventQuerySchema, listEvents),
  route.get('/events/:id', noInput, (context, _input, id) => getEvent(context, id)),
  route.create('/events', eventInputSchema, addEvent),
  route.patch('/events/:id', eventChangesSchema, changeEvent),
  route.delete('/events/:id', noInput, (context, _input, id) => deleteEvent(context, id)),
];
