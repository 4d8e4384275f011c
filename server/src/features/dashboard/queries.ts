import type { Dashboard, DashboardQuery, DayDashboard } from '@mizan/domain/api/dashboard';
import { monthSoFar } from '@mizan/domain/days';
import { negate } from '@mizan/domain/money';
import { last30Days, sameDaysOfLastMonth } from '@mizan/domain/periods';
import { canChangeHeldSale, canSeeReports } from '@mizan/domain/permissions';
import { netDebit } from '../../books/accountTotals';
import { readOpenTotals } from '../../books/openTotals';
import type { Context } from '../../context';
import { countHeldSales } from '../documents/countHeldSales';
import { listNextEvents } from '../events/queries';
import { countInbox } from '../inbox/queries';
import { countLeaveToDecide } from '../leave/queries';
import { getSalesByPeriod } from '../reports/sales';
import { countLowStock } from '../stock/lowStock';
import { countMyOpenTasks } from '../tasks/queries';
import { countOpenTickets } from '../tickets/queries';
import { takingsOf } from './figures';
import { describeStart } from './firstSteps';

export function getDashboard(context: Context, { branchId }: DashboardQuery): Dashboard {
  const { actor, today } = context;
  const day = describeDay(context, branchId);
  if (!canSeeReports(actor)) return day;

  const open = readOpenTotals(context, branchId);
  const lastMonth = { ...sameDaysOfLastMonth(today), branchId };
  return {
    ...day,
    month: takingsOf(context, monthSoFar(today), branchId),
    lastMonthSales: negate(netDebit(context, ['sales'], lastMonth)),
    dailySales: getSalesByPeriod(context, { ...last30Days(today), branchId }).rows,
    receivables: open.customer,
    payables: open.supplier,
  };
}

function describeDay(context: Context, branchId: string | undefined): DayDashboard {
  return {
    today: takingsOf(context, { from: context.today, to: context.today }, branchId),
    lowStock: countLowStock(context, branchId),
    openTickets: countOpenTickets(context),
    nextEvents: listNextEvents(context, branchId),
    waiting: {
      ...countInbox(context, branchId),
      heldSales: canChangeHeldSale(context.actor) ? countHeldSales(context, branchId) : 0,
      leaveToDecide: countLeaveToDecide(context),
      myTasks: countMyOpenTasks(context),
    },
    ...describeStart(context),
  };
}
