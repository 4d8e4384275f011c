import { inboxQuerySchema } from '@mizan/domain/api/inbox';
import { route } from '../../http/route';
import { countInbox } from './queries';

export const inboxRoutes = [
  route.get('/inbox', inboxQuerySchema, (context, { branchId }) => countInbox(context, branchId)),
];
