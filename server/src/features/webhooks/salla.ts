import { linesOf } from '@mizan/domain/api/documents';
import type { OrderItem } from '@mizan/domain/api/orders';
import { itemAmount } from '@mizan/domain/billableItems';
import { FULL_RATE, prorate, RATE_DECIMALS, sumOf, valueOf } from '@mizan/domain/money';
import { object, string, type InferType } from 'yup';
import { validate } from '../../http/input';
import type { IncomingOrder } from '../orders/receiveOrder';
import { priceLine, requireCurrency, toAmount, toName, UNNAMED_BUYER, type Site } from './site';
import { decimal, numberOrText, toInteger, toQuantity } from './siteFields';

// Salla states every price before VAT, and only the totals with it.

const money = object({ amount: decimal.required('required'), currency: string() });
const tax = object({ percent: decimal.nullable(), amount: money.notRequired() }).notRequired();

const itemSchema = object({
  sku: numberOrText.nullable(),
  name: string().nullable(),
  quantity: decimal.required('required'),
  amounts: object({
    price_without_tax: money.required('required'),
    total_discount: money.notRequired(),
    tax,
    total: money.required('required'),
  }).required('required'),
});

const customerSchema = object({
  first_name: string().nullable(),
  last_name: string().nullable(),
  mobile: numberOrText.nullable(),
  mobile_code: numberOrText.nullable(),
});

const orderSchema = object({
  id: numberOrText.required('required'),
  reference_id: numberOrText.nullable(),
  currency: string(),
  customer: customerSchema.notRequired(),
  items: linesOf(itemSchema),
  amounts: object({
    shipping_cost: money.notRequired(),
    cash_on_delivery: money.notRequired(),
    tax,
    total: money.required('required'),
  }).required('required'),
});

const envelopeSchema = object({ event: string().required('required') });
const orderCreatedSchema = object({ data: orderSchema.required('required') });

/** Null for any event but a new order. */
export function readSallaOrder(body: unknown, site: Site): IncomingOrder | null {
  if (validate(envelopeSchema, body).event !== 'order.created') return null;
  const order = validate(orderCreatedSchema, body).data;
  const { customer, amounts } = order;
  requireCurrency(site, order.currency ?? amounts.total.currency);

  const items = order.items.map((item) => readItem(item, site));
  const shipping = readShipping(order, site);
  const vatOnTop = site.pricesIncludeVat ? 0 : vatOf(amounts, site);
  const total = toAmount(site, amounts.total.amount);
  return {
    // The merchant and the buyer know an order by its reference.
    externalRef: String(order.reference_id ?? order.id),
    customerName: toName(customer?.first_name, customer?.last_name) || UNNAMED_BUYER,
    phone: customer ? readPhone(customer) : null,
    items,
    shipping,
    // Salla lists a discount whether or not its lines already carry it. The total says what is left.
    discount: Math.max(0, sumOf(items, itemAmount) + shipping + vatOnTop - total),
    total,
  };
}

function readItem(
  { sku, name, quantity, amounts }: InferType<typeof itemSchema>,
  site: Site,
): OrderItem {
  const names = { sku: String(sku ?? ''), name: toName(name) || null };
  const qty = toQuantity(quantity);
  const price = toAmount(site, amounts.price_without_tax.amount);
  const paid = toAmount(site, amounts.total.amount);
  // Salla does not say whether a line's discount includes VAT, so its size is taken from the total.
  const isDiscounted = toAmount(site, amounts.total_discount?.amount) !== 0;
  if (!site.pricesIncludeVat) {
    const value = valueOf(qty, price);
    const net = isDiscounted ? Math.min(value, paid - vatOf(amounts, site)) : value;
    return { ...names, qty, price, discount: value - net };
  }

  // The price before VAT was rounded, so an undiscounted line's total is the truer shelf price.
  const rate = toInteger(amounts.tax?.percent, RATE_DECIMALS);
  const value = isDiscounted ? valueOf(qty, prorate(price, FULL_RATE + rate, FULL_RATE)) : paid;
  return { ...names, ...priceLine(qty, value, paid) };
}

/** With the fee for cash on delivery. Its VAT is the part of the order's that no item has. */
function readShipping({ amounts, items }: InferType<typeof orderSchema>, site: Site): number {
  const net = sumOf([amounts.shipping_cost, amounts.cash_on_delivery], (fee) =>
    toAmount(site, fee?.amount),
  );
  if (net === 0 || !site.pricesIncludeVat) return net;
  return (
    net + Math.max(0, vatOf(amounts, site) - sumOf(items, (item) => vatOf(item.amounts, site)))
  );
}

function vatOf(amounts: { tax?: InferType<typeof tax> }, site: Site): number {
  return toAmount(site, amounts.tax?.amount?.amount);
}

function readPhone({ mobile, mobile_code: code }: InferType<typeof customerSchema>): string | null {
  if (!mobile) return null;
  return String(mobile).startsWith('+') ? String(mobile) : `${code ?? ''}${mobile}`;
}
