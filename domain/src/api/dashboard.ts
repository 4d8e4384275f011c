import type { InferType } from 'yup';
import type { Period } from '../days';
import { exactly, id } from './fields';

export const dashboardQuerySchema = exactly({ branchId: id });
export type DashboardQuery = InferType<typeof dashboardQuerySchema>;

export interface Takings extends Period {
  /** Before VAT. */
  sales: number;
  receipts: number;
}

/** Staff get only `today`. */
export interface Dashboard {
  today: Takings;
  month?: Takings;
  receivables?: number;
  hasProducts: boolean;
  hasCustomers: boolean;
  hasInvoices: boolean;
}
