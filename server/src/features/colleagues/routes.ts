import { listQuerySchema } from '@mizan/domain/api/paging';
import { singlePage } from '../../db/paging';
import { route } from '../../http/route';
import { listColleagues } from './queries';

export const colleagueRoutes = [
  route.get('/colleagues', listQuerySchema, (context, { search }) =>
    singlePage(listColleagues(context, search)),
  ),
];
