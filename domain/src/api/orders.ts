import type { InferType } from 'yup';
import { limits } from '../limits';
import type { TaxCategory } from '../totals';
import { choice, exactly, id, integer, requiredId } from './fields';
import { listQuerySchema } from './paging';

export const orderStatuses = ['new', 'accepted', 'invoiced', 'rejected'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderQuerySchema = listQuerySchema.shape({
  status: choice(orderStatuses),
  branchId: id,
});
export type OrderQuery = InferType<typeof orderQuerySchema>;

export const orderDecisionSchema = exactly({
  status: choice(['accepted', 'rejected']).required('required'),
});
export type OrderDecision = InferType<typeof orderDecisionSchema>;

export const productMatchSchema = exactly({
  /** Counted from zero among the order's `lines`. */
  position: integer(0, limits.lines).required('required'),
  productId: requiredId,
});
export type ProductMatch = InferType<typeof productMatchSchema>;

export interface OrderItem {
  /** Empty where the site keeps no SKU for the product. */
  sku: string;
  name: string | null;
  qty: number;
  price: number;
  discount: number;
}

/** An item with its share of the order's discount, or the shipping. */
export interface BillableItem extends OrderItem {
  isShipping: boolean;
}

export interface OrderLine extends BillableItem {
  /** Null for an unknown SKU that nobody has matched yet. */
  product: { id: string; name: string; taxCategory: TaxCategory } | null;
  isKnownSku: boolean;
}

export interface OrderSummary {
  id: string;
  branchId: string;
  externalRef: string;
  status: OrderStatus;
  customerName: string;
  phone: string | null;
  items: OrderItem[];
  shipping: number;
  discount: number;
  /** What the buyer was charged. */
  total: number;
  pricesIncludeVat: boolean;
  /** A draft until the order is invoiced. */
  invoiceId: string | null;
  receivedAt: string;
}

export interface Order extends OrderSummary {
  /** The customer who has the buyer's phone number. */
  customer: { id: string; name: string } | null;
  lines: OrderLine[];
  /** What an invoice of these lines totals at the company's VAT rate. */
  linesTotal: number;
}
