import { noInput } from '@mizan/domain/api/fields';
import { listQuerySchema } from '@mizan/domain/api/paging';
import { route } from '../../http/route';
import { markAllRead, markRead } from './markRead';
import { countUnread, listNotifications } from './queries';

export const notificationRoutes = [
  route.get('/notifications', listQuerySchema, listNotifications),
  route.get('/notifications/unread', noInput, countUnread),
  route.post('/notifications/read', noInput, markAllRead),
  route.post('/notifications/:id/read', noInput, (context, _input, id) => markRead(context, id)),
];
