import { noInput } from '@mizan/domain/api/fields';
import { hrActionInputSchema, hrActionQuerySchema } from '@mizan/domain/api/hrActions';
import { route } from '../../http/route';
import { issueHrAction } from './issueHrAction';
import { getHrAction, listHrActions } from './queries';

export const hrActionRoutes = [
  route.get('/hr-actions', hrActionQuerySchema, listHrActions),
  route.get('/hr-actions/:id', noInput, (context, _input, id) => getHrAction(context, id)),
  route.create('/hr-actions', hrActionInputSchema, issueHrAction),
];
