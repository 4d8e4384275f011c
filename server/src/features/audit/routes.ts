import { listQuerySchema } from '@mizan/domain/api/paging';
import { route } from '../../http/route';
import { listAuditLog } from './queries';

export const auditRoutes = [
  route.get('/audit-log', listQuerySchema.omit(['search']), listAuditLog),
];
