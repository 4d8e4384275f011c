import type { InvoiceInput } from '@mizan/domain/api/invoices';
import type { Order } from '@mizan/domain/api/orders';
import { strings } from './strings';

/** What the invoice editor opens with. Undefined while any line lacks a product. */
export function toInvoice(order: Order): Partial<InvoiceInput> | undefined {
  const lines = order.lines.flatMap(({ product, qty, price, discount }) =>
    product ? [{ productId: product.id, qty, unitPrice: price, discount }] : [],
  );
  if (lines.length < order.lines.length) return undefined;

  return {
    orderId: order.id,
    branchId: order.branchId,
    partyId: order.customer?.id,
    pricesIncludeVat: order.pricesIncludeVat,
    note: strings.invoiceNote(order.externalRef),
    lines,
  };
}
