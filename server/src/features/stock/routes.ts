import { noInput } from '@mizan/domain/api/fields';
import { stockQuerySchema } from '@mizan/domain/api/stock';
import { stockAdjustmentInputSchema } from '@mizan/domain/api/stockAdjustments';
import { stockTransferInputSchema } from '@mizan/domain/api/stockTransfers';
import { route } from '../../http/route';
import { adjustStock } from './adjustStock';
import { listMoves } from './listMoves';
import { listLowStock } from './lowStock';
import { getTransfer, listTransfers } from './transferQueries';
import { transferStock } from './transferStock';

export const stockRoutes = [
  route.get('/products/:id/moves', stockQuerySchema.omit(['search']), listMoves),
  route.get('/low-stock', stockQuerySchema, listLowStock),
  route.create('/stock-adjustments', stockAdjustmentInputSchema, adjustStock),
  route.get('/stock-transfers', stockQuerySchema, listTransfers),
  route.get('/stock-transfers/:id', noInput, (context, _input, id) => getTransfer(context, id)),
  route.create('/stock-transfers', stockTransferInputSchema, transferStock),
];
