import type { Order, ProductMatch } from '@mizan/domain/api/orders';
import { billableItems } from '@mizan/domain/billableItems';
import { Refusal } from '@mizan/domain/refusals';
import type { Context } from '../../context';
import { productMatches } from '../../db/schema/orders';
import { findProduct } from '../products/queries';
import { siteKeyOf } from './products';
import { findOrder, getOrder } from './queries';

/** The match also holds for the same item on that site's other orders. */
export function matchProduct(
  context: Context,
  { position, productId }: ProductMatch,
  id: string,
): Order {
  const order = findOrder(context, id);
  const item = billableItems(order)[position];
  const product = findProduct(context, productId);
  if (!item) throw new Refusal('invalidInput', { position: 'tooLarge' });
  if (item.isShipping && !product.isService) throw new Refusal('shippingIsAService');

  context.db
    .insert(productMatches)
    .values({ connectionId: order.connectionId, siteKey: siteKeyOf(item), productId })
    .onConflictDoUpdate({
      target: [productMatches.connectionId, productMatches.siteKey],
      set: { productId },
    })
    .run();
  return getOrder(context, id);
}
