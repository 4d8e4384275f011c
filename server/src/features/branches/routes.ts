import { branchInputSchema } from '@mizan/domain/api/branches';
import { noInput } from '@mizan/domain/api/fields';
import { listQuerySchema } from '@mizan/domain/api/paging';
import { route } from '../../http/route';
import { archiveBranch, restoreBranch } from './archiveBranch';
import { listOwnBranches } from './queries';
import { addBranch, changeBranch } from './saveBranch';

export const branchRoutes = [
  route.get('/branches', listQuerySchema, listOwnBranches),
  route.create('/branches', branchInputSchema, addBranch),
  route.patch('/branches/:id', branchInputSchema.omit(['id']), changeBranch),
  route.post('/branches/:id/archive', noInput, (context, _input, id) => archiveBranch(context, id)),
  route.post('/branches/:id/restore', noInput, (context, _input, id) => restoreBranch(context, id)),
];
