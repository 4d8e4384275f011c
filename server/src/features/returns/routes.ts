import { documentQuerySchema } from '@mizan/domain/api/documents';
import { noInput } from '@mizan/domain/api/fields';
import { returnInputSchema, voidInputSchema } from '@mizan/domain/api/returns';
import { route } from '../../http/route';
import { listDocuments } from '../documents/queries';
import { getReturn } from './queries';
import { returnFromBill, returnFromInvoice } from './takeReturn';
import { voidBill, voidInvoice } from './voidDocument';

export const returnRoutes = [
  route.create('/invoices/:id/returns', returnInputSchema, returnFromInvoice),
  route.post('/invoices/:id/void', voidInputSchema, voidInvoice),
  route.get('/credit-notes', documentQuerySchema, (context, query) =>
    listDocuments(context, 'creditNote', query),
  ),
  route.get('/credit-notes/:id', noInput, (context, _input, id) =>
    getReturn(context, 'creditNote', id),
  ),

  route.create('/bills/:id/returns', returnInputSchema, returnFromBill),
  route.post('/bills/:id/void', voidInputSchema, voidBill),
  route.get('/supplier-returns', documentQuerySchema, (context, query) =>
    listDocuments(context, 'supplierReturn', query),
  ),
  route.get('/supplier-returns/:id', noInput, (context, _input, id) =>
    getReturn(context, 'supplierReturn', id),
  ),
];
