import type { Router } from 'express';
import { authRouter } from './features/auth/routes';
import { billRoutes } from './features/bills/routes';
import { branchRoutes } from './features/branches/routes';
import { companyRoutes, newCompanyRouter } from './features/companies/routes';
import { dashboardRoutes } from './features/dashboard/routes';
import { invoiceRoutes } from './features/invoices/routes';
import { notificationRoutes } from './features/notifications/routes';
import { partyRoutes } from './features/parties/routes';
import { productRoutes } from './features/products/routes';
import { returnRoutes } from './features/returns/routes';
import { stockRoutes } from './features/stock/routes';
import { syncRouter } from './features/sync/routes';
import { userRoutes } from './features/users/routes';
import { voucherRoutes } from './features/vouchers/routes';
import type { Route } from './http/route';
import type { Services } from './services';

/** JSON in and out, for a signed-in member of a company. */
export const routes: Route[] = [
  ...billRoutes,
  ...branchRoutes,
  ...companyRoutes,
  ...dashboardRoutes,
  ...invoiceRoutes,
  ...notificationRoutes,
  ...partyRoutes,
  ...productRoutes,
  ...returnRoutes,
  ...stockRoutes,
  ...userRoutes,
  ...voucherRoutes,
];

/** Routes that need the request itself: they have no member yet, stream, or carry files. */
export const routers: ((services: Services) => Router)[] = [
  authRouter,
  newCompanyRouter,
  syncRouter,
];
