import { periodLockSchema } from '@mizan/domain/api/periodLock';
import { route } from '../../http/route';
import { lockPeriod } from './lockPeriod';

export const periodLockRoutes = [route.post('/period-lock', periodLockSchema, lockPeriod)];
