import type { InferType } from 'yup';
import type { Period } from '../days';
import type { CalendarEvent } from './events';
import { choice, exactly, id } from './fields';
import type { InboxCounts } from './inbox';
import type { Page } from './paging';
import { pagedReportQuerySchema, type PeriodSales, type Posting } from './reports';

export const dashboardQuerySchema = exactly({ branchId: id });
export type DashboardQuery = InferType<typeof dashboardQuerySchema>;

/** Sales and expenses are before VAT, as in the profit report. All are after reversals. */
export const figures = ['sales', 'receipts', 'payments', 'expenses'] as const;
export type Figure = (typeof figures)[number];

export type Takings = Period & Record<Figure, number>;

export interface Waiting extends InboxCounts {
  heldSales: number;
  leaveToDecide: number;
  myTasks: number;
}

export interface DayDashboard {
  today: Takings;
  lowStock: number;
  openTickets: number;
  nextEvents: CalendarEvent[];
  waiting: Waiting;
  hasProducts: boolean;
  hasCustomers: boolean;
  hasInvoices: boolean;
}

export interface FullDashboard extends DayDashboard {
  month: Takings;
  /** Over the same days of last month. */
  lastMonthSales: number;
  /** The last 30 days, ending with today. */
  dailySales: PeriodSales[];
  receivables: number;
  payables: number;
}

/** Staff get only the day. */
export type Dashboard = DayDashboard | FullDashboard;

export const figureQuerySchema = pagedReportQuerySchema.shape({
  figure: choice(figures).required('required'),
});
export type FigureQuery = InferType<typeof figureQuerySchema>;

/** The records behind a figure. Their amounts add up to it. */
export interface FigureRecords extends Page<Posting> {
  total: number;
}
