import { linesOf } from '@mizan/domain/api/documents';
import { amount, name, quantity } from '@mizan/domain/api/fields';
import type { ConnectionKind } from '@mizan/domain/api/websiteConnections';
import { limits } from '@mizan/domain/limits';
import { object } from 'yup';
import { validate } from '../../http/input';
import type { IncomingOrder } from '../orders/receiveOrder';
import { readCustomOrder } from './custom';
import { readSallaOrder } from './salla';
import type { Site } from './site';
import { readWooCommerceOrder } from './woocommerce';

const readers = {
  custom: readCustomOrder,
  salla: readSallaOrder,
  woocommerce: readWooCommerceOrder,
};

/** What an invoice can hold, with one line left for shipping. */
const boundsSchema = object({
  externalRef: name,
  items: linesOf(object({ qty: quantity, price: amount, discount: amount })).max(
    limits.lines - 1,
    'tooMany',
  ),
  shipping: amount,
  discount: amount,
  total: amount,
});

/** Null for a delivery that is about something other than a new order. */
export function readOrder(kind: ConnectionKind, body: unknown, site: Site): IncomingOrder | null {
  const order = readers[kind](body, site);
  if (order) validate(boundsSchema, order);
  return order;
}
