import { branchInputSchema } from '@mizan/domain/api/branches';
import { listQuerySchema } from '@mizan/domain/api/paging';
import { route } from '../../http/route';
import { listOwnBranches } from './queries';
import { addBranch, renameBranch } from './saveBranch';

export const branchRoutes = [
  route.get('/branches', listQuerySchema, listOwnBranches),
  route.create('/branches', branchInputSchema, addBranch),
  route.patch('/branches/:id', branchInputSchema.omit(['id']), renameBranch),
];
