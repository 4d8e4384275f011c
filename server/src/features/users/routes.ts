import { listQuerySchema } from '@mizan/domain/api/paging';
import { invitationSchema, userChangesSchema } from '@mizan/domain/api/users';
import { route } from '../../http/route';
import { changeUser } from './changeUser';
import { inviteUser } from './inviteUser';
import { listUsers } from './queries';

export const userRoutes = [
  route.get('/users', listQuerySchema, listUsers),
  route.create('/users', invitationSchema, inviteUser),
  route.patch('/users/:id', userChangesSchema, changeUser),
];
