import type { Order, OrderDecision } from '@mizan/domain/api/orders';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { findOrder, getOrder } from './queries';

export function decideOrder(context: Context, { status }: OrderDecision, id: string): Order {
  const order = findOrder(context, id);
  if (order.status === 'invoiced') throw new Refusal('orderHasInvoice');
  if (status === 'accepted' && order.status === 'rejected') throw new Refusal('orderRejected');
  // Its draft could never be issued, and may hold payments that were taken.
  if (status === 'rejected' && order.invoiceId) throw new Refusal('orderHasInvoice');

  context.db.update(orders).set({ status }).where(eq(orders.id, id)).run();
  return getOrder(context, id);
}
