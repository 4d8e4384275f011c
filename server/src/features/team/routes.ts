import { noInput } from '@mizan/domain/api/fields';
import { reassignmentSchema } from '@mizan/domain/api/openWork';
import { route } from '../../http/route';
import { getOpenWork, reassignWork } from './openWork';
import { getTeamOverview } from './queries';

export const teamRoutes = [
  route.get('/team', noInput, getTeamOverview),
  route.get('/users/:id/open-work', noInput, (context, _input, id) => getOpenWork(context, id)),
  route.post('/users/:id/reassign-work', reassignmentSchema, reassignWork),
];
