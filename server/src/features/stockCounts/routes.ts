import { noInput } from '@mizan/domain/api/fields';
import {
  countDecisionSchema,
  stockCountInputSchema,
  stockCountQuerySchema,
} from '@mizan/domain/api/stockCounts';
import { route } from '../../http/route';
import { decideCount } from './decideCount';
import { getCount, listCounts } from './queries';
import { submitCount } from './submitCount';

export const stockCountRoutes = [
  route.get('/stock-counts', stockCountQuerySchema, listCounts),
  route.get('/stock-counts/:id', noInput, (context, _input, id) => getCount(context, id)),
  route.create('/stock-counts', stockCountInputSchema, submitCount),
  route.post('/stock-counts/:id/decision', countDecisionSchema, decideCount),
];
