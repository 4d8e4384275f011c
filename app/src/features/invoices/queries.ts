import type { Invoice } from '@mizan/domain/api/invoices';
import type { Order } from '@mizan/domain/api/orders';
import { useServerRecord, type Loading } from '../../data/reads';

export function useInvoice(id: string): Loading<Invoice> {
  return useServerRecord(`/invoices/${id}`);
}

export function useInvoicedOrder(id: string): Loading<Order> {
  return useServerRecord(`/orders/${id}`);
}
