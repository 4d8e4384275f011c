import { noInput } from '@mizan/domain/api/fields';
import { reversalInputSchema } from '@mizan/domain/api/reversals';
import {
  creditAllocationSchema,
  voucherInputSchema,
  voucherQuerySchema,
} from '@mizan/domain/api/vouchers';
import { route } from '../../http/route';
import { allocateCredit } from './allocateCredit';
import { getVoucher, listVouchers } from './queries';
import { recordVoucher } from './recordVoucher';
import { reverseVoucher } from './reverseVoucher';

export const voucherRoutes = [
  route.get('/vouchers', voucherQuerySchema, listVouchers),
  route.get('/vouchers/:id', noInput, (context, _input, id) => getVoucher(context, id)),
  route.create('/vouchers', voucherInputSchema, (context, input) =>
    getVoucher(context, recordVoucher(context, input).id),
  ),
  route.post('/vouchers/:id/reversal', reversalInputSchema, reverseVoucher),
  route.post('/allocations', creditAllocationSchema, allocateCredit),
];
