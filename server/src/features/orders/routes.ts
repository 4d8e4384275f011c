import { noInput } from '@mizan/domain/api/fields';
import {
  orderDecisionSchema,
  orderQuerySchema,
  productMatchSchema,
} from '@mizan/domain/api/orders';
import { route } from '../../http/route';
import { decideOrder } from './decideOrder';
import { matchProduct } from './matchProduct';
import { getOrder, listOrders } from './queries';

export const orderRoutes = [
  route.get('/orders', orderQuerySchema, listOrders),
  route.get('/orders/:id', noInput, (context, _input, id) => getOrder(context, id)),
  route.post('/orders/:id/decision', orderDecisionSchema, decideOrder),
  route.post('/orders/:id/matches', productMatchSchema, matchProduct),
];
