import { dashboardQuerySchema } from '@mizan/domain/api/dashboard';
import { route } from '../../http/route';
import { getDashboard } from './queries';

export const dashboardRoutes = [route.get('/dashboard', dashboardQuerySchema, getDashboard)];
