import { noInput } from '@mizan/domain/api/fields';
import { listQuerySchema } from '@mizan/domain/api/paging';
import {
  connectionChangesSchema,
  connectionInputSchema,
} from '@mizan/domain/api/websiteConnections';
import { route } from '../../http/route';
import { getConnection, listConnections } from './queries';
import { addConnection, changeConnection, removeConnection, replaceSecret } from './saveConnection';

export const websiteConnectionRoutes = [
  route.get('/website-connections', listQuerySchema, listConnections),
  route.get('/website-connections/:id', noInput, (context, _input, id) =>
    getConnection(context, id),
  ),
  route.create('/website-connections', connectionInputSchema, addConnection),
  route.patch('/website-connections/:id', connectionChangesSchema, changeConnection),
  route.post('/website-connections/:id/secret', noInput, (context, _input, id) =>
    replaceSecret(context, id),
  ),
  route.delete('/website-connections/:id', noInput, (context, _input, id) =>
    removeConnection(context, id),
  ),
];
