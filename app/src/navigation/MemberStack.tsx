import type { ReactNode } from 'react';
import { useLiveUpdates } from '../data/useLiveUpdates';
import { auditScreens } from '../features/audit/screens';
import { billScreens } from '../features/bills/screens';
import { branchScreens } from '../features/branches/screens';
import { calendarScreens } from '../features/calendar/screens';
import { companyScreens } from '../features/company/screens';
import { companyExportScreens } from '../features/companyExport/screens';
import { guardScreen } from '../features/crash/guardScreen';
import { drawerClosingScreens } from '../features/drawerClosings/screens';
import { eInvoicingScreens } from '../features/eInvoicing/screens';
import { expenseScreens } from '../features/expenses/screens';
import { hrActionScreens } from '../features/hrActions/screens';
import { importScreens } from '../features/imports/screens';
import { invoiceScreens } from '../features/invoices/screens';
import { leaveScreens } from '../features/leave/screens';
import { lockScreens } from '../features/lock/screens';
import { messageScreens } from '../features/messages/screens';
import { moneyMoveScreens } from '../features/moneyMoves/screens';
import { notificationScreens } from '../features/notifications/screens';
import { orderScreens } from '../features/orders/screens';
import { outboxScreens } from '../features/outbox/screens';
import { partyScreens } from '../features/parties/screens';
import { periodLockScreens } from '../features/periodLock/screens';
import { productScreens } from '../features/products/screens';
import { reportScreens } from '../features/reports/screens';
import { returnScreens } from '../features/returns/screens';
import { reversalScreens } from '../features/reversals/screens';
import { settingsScreens } from '../features/settings/screens';
import { statementScreens } from '../features/statements/screens';
import { stockScreens } from '../features/stock/screens';
import { stockCountScreens } from '../features/stockCounts/screens';
import { taskScreens } from '../features/tasks/screens';
import { ticketScreens } from '../features/tickets/screens';
import { userScreens } from '../features/users/screens';
import { voucherScreens } from '../features/vouchers/screens';
import { websiteConnectionScreens } from '../features/websiteConnections/screens';
import { leaveOwnScreenOnly } from './leaveOwnScreenOnly';
import { Stack } from './routes';
import { stackOptions } from './stackOptions';
import { tabsScreen } from './Tabs';

export function MemberStack(): ReactNode {
  useLiveUpdates();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={guardScreen}
      UNSTABLE_router={leaveOwnScreenOnly}
    >
      {tabsScreen}
      {auditScreens}
      {companyExportScreens}
      {billScreens}
      {branchScreens}
      {calendarScreens}
      {companyScreens}
      {drawerClosingScreens}
      {hrActionScreens}
      {eInvoicingScreens}
      {expenseScreens}
      {invoiceScreens}
      {leaveScreens}
      {lockScreens}
      {messageScreens}
      {importScreens}
      {moneyMoveScreens}
      {notificationScreens}
      {orderScreens}
      {outboxScreens}
      {partyScreens}
      {periodLockScreens}
      {productScreens}
      {reportScreens}
      {returnScreens}
      {reversalScreens}
      {settingsScreens}
      {statementScreens}
      {stockScreens}
      {stockCountScreens}
      {taskScreens}
      {ticketScreens}
      {userScreens}
      {voucherScreens}
      {websiteConnectionScreens}
    </Stack.Navigator>
  );
}
