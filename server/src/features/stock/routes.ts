import { stockAdjustmentInputSchema } from '@mizan/domain/api/stockAdjustments';
import { route } from '../../http/route';
import { adjustStock } from './adjustStock';

export const stockRoutes = [
  route.create('/stock-adjustments', stockAdjustmentInputSchema, adjustStock),
];
