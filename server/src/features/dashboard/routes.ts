import { dashboardQuerySchema, figureQuerySchema } from '@mizan/domain/api/dashboard';
import { route } from '../../http/route';
import { listFigureRecords } from './figures';
import { getDashboard } from './queries';

export const dashboardRoutes = [
  route.get('/dashboard', dashboardQuerySchema, getDashboard),
  route.get('/dashboard/records', figureQuerySchema, listFigureRecords),
];
