import { billInputSchema } from '@mizan/domain/api/bills';
import { documentQuerySchema } from '@mizan/domain/api/documents';
import { noInput } from '@mizan/domain/api/fields';
import { route } from '../../http/route';
import { deleteDraft } from '../documents/storeDocument';
import { getBill, listBills } from './queries';
import { saveBill } from './saveBill';

export const billRoutes = [
  route.get('/bills', documentQuerySchema, listBills),
  route.get('/bills/:id', noInput, (context, _input, id) => getBill(context, id)),
  route.create('/bills', billInputSchema, saveBill),
  route.delete('/bills/:id', noInput, (context, _input, id) => {
    deleteDraft(context, 'bill', id);
    return { id };
  }),
];
