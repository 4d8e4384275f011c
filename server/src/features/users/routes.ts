import { noInput } from '@mizan/domain/api/fields';
import { listQuerySchema } from '@mizan/domain/api/paging';
import { invitationSchema, userChangesSchema } from '@mizan/domain/api/users';
import { route } from '../../http/route';
import { changeUser } from './changeUser';
import { handOver } from './handOver';
import { inviteUser } from './inviteUser';
import { listPhones, signOutPhone } from './phones';
import { getUser, listUsers } from './queries';

export const userRoutes = [
  route.get('/users', listQuerySchema, listUsers),
  route.create('/users', invitationSchema, inviteUser),
  route.patch('/users/:id', userChangesSchema, changeUser),
  route.get('/users/:id', noInput, (context, _input, id) => getUser(context, id)),
  route.post('/users/:id/hand-over', noInput, (context, _input, id) => handOver(context, id)),
  route.get('/users/:id/phones', noInput, (context, _input, id) => listPhones(context, id)),
  route.post('/phones/:id/sign-out', noInput, (context, _input, id) => signOutPhone(context, id)),
];
