import { noInput } from '@mizan/domain/api/fields';
import { voucherInputSchema, voucherQuerySchema } from '@mizan/domain/api/vouchers';
import { route } from '../../http/route';
import { getVoucher, listVouchers } from './queries';
import { recordVoucher } from './recordVoucher';

export const voucherRoutes = [
  route.get('/vouchers', voucherQuerySchema, listVouchers),
  route.get('/vouchers/:id', noInput, (context, _input, id) => getVoucher(context, id)),
  route.create('/vouchers', voucherInputSchema, (context, input) =>
    getVoucher(context, recordVoucher(context, input).id),
  ),
];
