import type { OrderStatus } from '@mizan/domain/api/orders';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import { orders } from '../../db/schema/orders';
import type { Condition } from '../../db/sql';

// Issuing an invoice writes nothing to its order. The order learns of it from `orderId`.
const isInvoiced = sql`exists (
  select 1 from ${documents}
  where ${documents.orderId} = ${orders.id} and ${documents.status} <> 'draft'
)`;

export const orderStatus = sql<OrderStatus>`iif(${isInvoiced}, 'invoiced', ${orders.status})`;

export function hasStatus(status: OrderStatus | undefined): Condition {
  if (status === 'invoiced') return isInvoiced;
  return status && and(eq(orders.status, status), not(isInvoiced));
}

/** Takes invoiced orders out of the open ones, so that counting those never slows with the years. */
export function fileInvoicedOrders({ db, company }: Context): void {
  db.update(orders)
    .set({ status: 'invoiced' })
    .where(
      and(
        eq(orders.companyId, company.id),
        inArray(orders.status, ['new', 'accepted']),
        isInvoiced,
      ),
    )
    .run();
}
