import { noInput } from '@mizan/domain/api/fields';
import { route } from '../../http/route';
import { getReadiness } from './queries';

export const readinessRoutes = [
  route.get('/branches/:id/readiness', noInput, (context, _input, id) => getReadiness(context, id)),
];
