import { noInput } from '@mizan/domain/api/fields';
import { route } from '../../http/route';
import { getBestSellers } from './queries';

export const bestSellerRoutes = [
  route.get('/branches/:id/best-sellers', noInput, (context, _input, id) =>
    getBestSellers(context, id),
  ),
];
