import { linesOf } from '@mizan/domain/api/documents';
import { sumOf } from '@mizan/domain/money';
import { array, object, string } from 'yup';
import { validate } from '../../http/input';
import type { IncomingOrder } from '../orders/receiveOrder';
import {
  priceLine,
  requireCurrency,
  toAmount,
  toName,
  toPhone,
  UNNAMED_BUYER,
  type Site,
} from './site';
import { decimal, numberOrText, toQuantity, type NumberOrText } from './siteFields';

// WooCommerce states every amount but the total before VAT, with its VAT in a field beside it.

const orderSchema = object({
  id: numberOrText.required('required'),
  currency: string(),
  billing: object({
    first_name: string().nullable(),
    last_name: string().nullable(),
    company: string().nullable(),
    phone: string().nullable(),
  }).notRequired(),
  line_items: linesOf(
    object({
      sku: string().nullable(),
      name: string().nullable(),
      quantity: decimal.required('required'),
      subtotal: decimal,
      subtotal_tax: decimal,
      total: decimal.required('required'),
      total_tax: decimal,
    }),
  ),
  fee_lines: array(object({ total: decimal, total_tax: decimal })),
  shipping_total: decimal,
  shipping_tax: decimal,
  total: decimal.required('required'),
});

const resourceSchema = object({ status: string(), line_items: array() });
const statusesOfNoSale = ['checkout-draft', 'cancelled', 'refunded', 'failed', 'trash'];

/** What WooCommerce sends, unsigned, to try an address. */
export function isPing(body: Buffer): boolean {
  return /^webhook_id=\d+$/.test(body.toString());
}

/** Null for another resource, and for an order that is deleted, empty or called off. */
export function readWooCommerceOrder(body: unknown, site: Site): IncomingOrder | null {
  const { status = '', line_items: lines = [] } = validate(resourceSchema, body);
  if (lines.length === 0 || statusesOfNoSale.includes(status)) return null;
  const order = validate(orderSchema, body);
  const { billing } = order;
  requireCurrency(site, order.currency);

  const asPriced = (net?: NumberOrText, vat?: NumberOrText): number =>
    toAmount(site, net) + (site.pricesIncludeVat ? toAmount(site, vat) : 0);
  // Coupons are already off the lines. Plugins give other discounts as negative fees.
  const fees = (order.fee_lines ?? []).map((fee) => asPriced(fee.total, fee.total_tax));

  return {
    // Not `number`, which plugins rewrite and can start again each year.
    externalRef: String(order.id),
    customerName:
      toName(billing?.first_name, billing?.last_name) || toName(billing?.company) || UNNAMED_BUYER,
    phone: toPhone(billing?.phone),
    items: order.line_items.map((line) => ({
      sku: line.sku ?? '',
      name: toName(line.name) || null,
      ...priceLine(
        toQuantity(line.quantity),
        asPriced(line.subtotal, line.subtotal_tax),
        asPriced(line.total, line.total_tax),
      ),
    })),
    shipping:
      asPriced(order.shipping_total, order.shipping_tax) + sumOf(fees, (fee) => Math.max(fee, 0)),
    discount: sumOf(fees, (fee) => Math.max(-fee, 0)),
    total: toAmount(site, order.total),
  };
}
