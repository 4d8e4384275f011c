import type {
  Order,
  OrderDecision,
  OrderQuery,
  OrderSummary,
  ProductMatch,
} from '@mizan/domain/api/orders';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';
import { useQueue } from '../outbox/queries';

export function useOrders(query: OrderQuery): LoadingList<OrderSummary> {
  return useServerList('/orders', query);
}

export function useOrder(id: string): Loading<Order> {
  return useServerRecord(`/orders/${id}`);
}

/** The order's invoice, while it is still on this phone. */
export function useQueuedInvoiceId(orderId: string): string | undefined {
  const queue = useQueue().data ?? [];
  return queue.find(({ entry }) => entry.kind === 'invoice' && entry.body.orderId === orderId)?.id;
}

export function useDecideOrder(id: string): (status: OrderDecision['status']) => Promise<Order> {
  const send = useSend();
  return (status) => send('POST', `/orders/${id}/decision`, { status });
}

export function useMatchProduct(id: string): (match: ProductMatch) => Promise<Order> {
  const send = useSend();
  return (match) => send('POST', `/orders/${id}/matches`, match);
}
