import { noInput } from '@mizan/domain/api/fields';
import { listQuerySchema } from '@mizan/domain/api/paging';
import { productChangesSchema, productInputSchema } from '@mizan/domain/api/products';
import { route } from '../../http/route';
import { getProduct, listProducts } from './queries';
import { addProduct, changeProduct } from './saveProduct';

export const productRoutes = [
  route.get('/products', listQuerySchema, listProducts),
  route.get('/products/:id', noInput, (context, _input, id) => getProduct(context, id)),
  route.create('/products', productInputSchema, addProduct),
  route.patch('/products/:id', productChangesSchema, changeProduct),
];
