import type { OrderSummary } from '@mizan/domain/api/orders';
import { toSearchText } from '@mizan/domain/arabicText';
import { itemAmount } from '@mizan/domain/billableItems';
import { limits } from '@mizan/domain/limits';
import { sumOf } from '@mizan/domain/money';
import { phoneSpellings } from '@mizan/domain/phones';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import { listTeam } from '../../changes/audience';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { orders } from '../../db/schema/orders';
import type { ConnectionRow } from '../../db/schema/websiteConnections';
import { orderArrived } from './notices';
import { provideShippingService } from './products';
import { fileInvoicedOrders } from './status';

/** What every kind of website's body is translated into. */
export type IncomingOrder = Pick<
  OrderSummary,
  'externalRef' | 'customerName' | 'phone' | 'items' | 'shipping' | 'discount' | 'total'
>;

/** An order that has arrived before answers with the first one's id, and changes nothing. */
export function receiveOrder(
  context: Context,
  connection: Pick<ConnectionRow, 'id' | 'branchId' | 'pricesIncludeVat'>,
  incoming: IncomingOrder,
): { id: string } {
  const { db, company, now } = context;
  const earlier = db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(eq(orders.connectionId, connection.id), eq(orders.externalRef, incoming.externalRef)),
    )
    .get();
  if (earlier) return earlier;

  requireBillable(incoming);
  if (incoming.shipping > 0) provideShippingService(context);
  fileInvoicedOrders(context);

  const order = db
    .insert(orders)
    .values({
      ...incoming,
      id: newId(),
      companyId: company.id,
      branchId: connection.branchId,
      connectionId: connection.id,
      pricesIncludeVat: connection.pricesIncludeVat,
      status: 'new',
      searchText: toSearchText(
        incoming.externalRef,
        incoming.customerName,
        ...phoneSpellings(incoming.phone),
      ),
      receivedAt: now.toISOString(),
    })
    .returning()
    .get();
  notify(context, orderArrived(context, listTeam(context), order));
  return { id: order.id };
}

function requireBillable({ items, shipping, discount }: IncomingOrder): void {
  const value = sumOf(items, itemAmount) + shipping;
  if (value > limits.amount) throw new Refusal('totalTooLarge');
  if (discount > value || items.some((item) => itemAmount(item) < 0)) {
    throw new Refusal('invalidInput', { discount: 'discountTooLarge' });
  }
}
