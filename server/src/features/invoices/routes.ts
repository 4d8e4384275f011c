import { documentQuerySchema } from '@mizan/domain/api/documents';
import { noInput } from '@mizan/domain/api/fields';
import { invoiceInputSchema } from '@mizan/domain/api/invoices';
import { route } from '../../http/route';
import { listDocuments } from '../documents/queries';
import { deleteDraft } from '../documents/storeDocument';
import { getInvoice } from './queries';
import { saveInvoice } from './saveInvoice';

export const invoiceRoutes = [
  route.get('/invoices', documentQuerySchema, (context, query) =>
    listDocuments(context, 'invoice', query),
  ),
  route.get('/invoices/:id', noInput, (context, _input, id) => getInvoice(context, id)),
  route.create('/invoices', invoiceInputSchema, saveInvoice),
  route.delete('/invoices/:id', noInput, (context, _input, id) => {
    deleteDraft(context, 'invoice', id);
    return { id };
  }),
];
