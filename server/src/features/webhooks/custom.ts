import { linesOf } from '@mizan/domain/api/documents';
import { name, requiredText, text } from '@mizan/domain/api/fields';
import { limits } from '@mizan/domain/limits';
import { object } from 'yup';
import { validate } from '../../http/input';
import type { IncomingMessage } from '../messages/receiveMessage';
import type { IncomingOrder } from '../orders/receiveOrder';
import { requireCurrency, toAmount, toPhone, type Site } from './site';
import { decimal, numberOrText, toQuantity } from './siteFields';

// The bodies that a company's own website sends. Fields that are not named here are ignored.

function identifier(maxLength: number) {
  return numberOrText
    .required('required')
    .test('filled', 'required', (value) => value !== '')
    .test('length', 'tooLong', (value) => String(value).length <= maxLength);
}

const reference = identifier(limits.nameLength);

// Whatever the buyer typed: an odd phone number is no reason to lose an order.
const phone = numberOrText.nullable();

const orderSchema = object({
  externalRef: reference,
  customerName: name,
  phone,
  currency: text(3).nullable(),
  items: linesOf(
    object({
      sku: identifier(limits.codeLength),
      name: text(limits.nameLength).nullable(),
      qty: decimal.required('required'),
      price: decimal.required('required'),
    }),
  ),
  shipping: decimal.nullable(),
  discount: decimal.nullable(),
  total: decimal.required('required'),
});

export function readCustomOrder(body: unknown, site: Site): IncomingOrder {
  const order = validate(orderSchema, body);
  requireCurrency(site, order.currency);
  return {
    externalRef: String(order.externalRef),
    customerName: order.customerName,
    phone: toPhone(order.phone),
    items: order.items.map((item) => ({
      sku: String(item.sku),
      name: item.name || null,
      qty: toQuantity(item.qty),
      price: toAmount(site, item.price),
      discount: 0,
    })),
    shipping: toAmount(site, order.shipping),
    discount: toAmount(site, order.discount),
    total: toAmount(site, order.total),
  };
}

const messageSchema = object({
  externalRef: reference,
  threadRef: reference,
  customerName: name,
  phone,
  body: requiredText(limits.messageLength),
});

export function readMessage(body: unknown): IncomingMessage {
  const message = validate(messageSchema, body);
  return {
    externalRef: String(message.externalRef),
    threadRef: String(message.threadRef),
    customerName: message.customerName,
    phone: toPhone(message.phone),
    body: message.body,
  };
}

const repliesRequestSchema = object({
  after: numberOrText
    .nullable()
    .test('cursor', 'invalid', (value) => /^\d{0,15}$/.test(String(value ?? ''))),
});

export function readRepliesCursor(body: unknown): number {
  return Number(validate(repliesRequestSchema, body).after ?? 0);
}
