import { noInput } from '@mizan/domain/api/fields';
import { moneyMoveInputSchema, moneyMoveQuerySchema } from '@mizan/domain/api/moneyMoves';
import { reversalInputSchema } from '@mizan/domain/api/reversals';
import { route } from '../../http/route';
import { moveMoney, reverseMove } from './moveMoney';
import { getMoneyMove, listMoneyMoves } from './queries';

export const moneyMoveRoutes = [
  route.get('/money-moves', moneyMoveQuerySchema, listMoneyMoves),
  route.get('/money-moves/:id', noInput, (context, _input, id) => getMoneyMove(context, id)),
  route.create('/money-moves', moneyMoveInputSchema, moveMoney),
  route.post('/money-moves/:id/reversal', reversalInputSchema, reverseMove),
];
