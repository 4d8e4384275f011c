import { noInput } from '@mizan/domain/api/fields';
import {
  leaveDecisionSchema,
  leaveInputSchema,
  leaveQuerySchema,
} from '@mizan/domain/api/leaveRequests';
import { route } from '../../http/route';
import { decideLeave, withdrawLeave } from './decideLeave';
import { getLeaveRequest, listLeaveRequests } from './queries';
import { requestLeave } from './requestLeave';

export const leaveRoutes = [
  route.get('/leave-requests', leaveQuerySchema, listLeaveRequests),
  route.get('/leave-requests/:id', noInput, (context, _input, id) => getLeaveRequest(context, id)),
  route.create('/leave-requests', leaveInputSchema, requestLeave),
  route.post('/leave-requests/:id/decision', leaveDecisionSchema, decideLeave),
  route.post('/leave-requests/:id/withdrawal', noInput, (context, _input, id) =>
    withdrawLeave(context, id),
  ),
];
