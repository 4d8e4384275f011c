import { exactly, id } from './fields';

export const inboxQuerySchema = exactly({ branchId: id });

export interface InboxCounts {
  newOrders: number;
  unhandledThreads: number;
}
