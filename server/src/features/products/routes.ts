import { noInput } from '@mizan/domain/api/fields';
import {
  productChangesSchema,
  productInputSchema,
  productQuerySchema,
} from '@mizan/domain/api/products';
import { route } from '../../http/route';
import { deleteProduct, restoreProduct } from './deleteProduct';
import { getProduct, listProducts } from './queries';
import { addProduct, changeProduct } from './saveProduct';

export const productRoutes = [
  route.get('/products', productQuerySchema, listProducts),
  route.get('/products/:id', noInput, (context, _input, id) => getProduct(context, id)),
  route.create('/products', productInputSchema, addProduct),
  route.patch('/products/:id', productChangesSchema, changeProduct),
  route.delete('/products/:id', noInput, (context, _input, id) => deleteProduct(context, id)),
  route.post('/products/:id/restore', noInput, (context, _input, id) =>
    restoreProduct(context, id),
  ),
];
