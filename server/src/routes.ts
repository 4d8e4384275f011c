import type { Router } from 'express';
import { auditRoutes } from './features/audit/routes';
import { authRouter } from './features/auth/routes';
import { bestSellerRoutes } from './features/bestSellers/routes';
import { billRoutes } from './features/bills/routes';
import { branchRoutes } from './features/branches/routes';
import { colleagueRoutes } from './features/colleagues/routes';
import { companyRoutes, newCompanyRouter } from './features/companies/routes';
import { companyExportRouter } from './features/companyExport/routes';
import { dashboardRoutes } from './features/dashboard/routes';
import { drawerClosingRoutes } from './features/drawerClosings/routes';
import { eInvoicingRouter, eInvoicingRoutes } from './features/eInvoicing/routes';
import { eventRoutes } from './features/events/routes';
import { expensePhotoRouter, expenseRoutes } from './features/expenses/routes';
import { hrActionRoutes } from './features/hrActions/routes';
import { importRouter } from './features/imports/routes';
import { inboxRoutes } from './features/inbox/routes';
import { invoiceRoutes } from './features/invoices/routes';
import { leaveRoutes } from './features/leave/routes';
import { messageRoutes } from './features/messages/routes';
import { moneyMoveRoutes } from './features/moneyMoves/routes';
import { notificationRoutes } from './features/notifications/routes';
import { orderRoutes } from './features/orders/routes';
import { partyRoutes } from './features/parties/routes';
import { periodLockRoutes } from './features/periodLock/routes';
import { productRoutes } from './features/products/routes';
import { readinessRoutes } from './features/readiness/routes';
import { reportRoutes } from './features/reports/routes';
import { returnRoutes } from './features/returns/routes';
import { stockRoutes } from './features/stock/routes';
import { stockCountRoutes } from './features/stockCounts/routes';
import { syncRouter } from './features/sync/routes';
import { taskRoutes } from './features/tasks/routes';
import { teamRoutes } from './features/team/routes';
import { ticketRoutes } from './features/tickets/routes';
import { userRoutes } from './features/users/routes';
import { voucherRoutes } from './features/vouchers/routes';
import { webhookRouter } from './features/webhooks/routes';
import { websiteConnectionRoutes } from './features/websiteConnections/routes';
import type { Route } from './http/route';
import type { Services } from './services';

/** JSON in and out, for a signed-in member of a company. */
export const routes: Route[] = [
  ...auditRoutes,
  ...bestSellerRoutes,
  ...billRoutes,
  ...branchRoutes,
  ...colleagueRoutes,
  ...companyRoutes,
  ...dashboardRoutes,
  ...drawerClosingRoutes,
  ...eInvoicingRoutes,
  ...eventRoutes,
  ...hrActionRoutes,
  ...expenseRoutes,
  ...inboxRoutes,
  ...invoiceRoutes,
  ...leaveRoutes,
  ...messageRoutes,
  ...moneyMoveRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...partyRoutes,
  ...periodLockRoutes,
  ...productRoutes,
  ...readinessRoutes,
  ...reportRoutes,
  ...returnRoutes,
  ...stockCountRoutes,
  ...stockRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...ticketRoutes,
  ...userRoutes,
  ...voucherRoutes,
  ...websiteConnectionRoutes,
];

/** Routes that need the request itself: they have no member yet, stream, or carry files. */
export const routers: ((services: Services) => Router)[] = [
  authRouter,
  companyExportRouter,
  eInvoicingRouter,
  expensePhotoRouter,
  importRouter,
  newCompanyRouter,
  syncRouter,
  webhookRouter,
];
