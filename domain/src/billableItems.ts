import type { BillableItem, OrderItem, OrderSummary } from './api/orders';
import { ONE_UNIT, shareOut, sumOf } from './money';
import { lineAmount } from './totals';

export const shippingService = { sku: 'SHIPPING', name: 'الشحن والتوصيل' };

export function itemAmount({ qty, price, discount }: OrderItem): number {
  return lineAmount({ qty, unitPrice: price, discount });
}

/** The goods share the discount by their value. Only what they cannot take comes off shipping. */
export function billableItems({
  items,
  shipping,
  discount,
}: Pick<OrderSummary, 'items' | 'shipping' | 'discount'>): BillableItem[] {
  const offGoods = Math.min(discount, sumOf(items, itemAmount));
  const shares = shareOut(offGoods, items.map(itemAmount));
  const goods = items.map((item, index) => ({
    ...item,
    discount: item.discount + (shares[index] ?? 0),
    isShipping: false,
  }));
  if (shipping === 0) return goods;

  return [
    ...goods,
    {
      ...shippingService,
      qty: ONE_UNIT,
      price: shipping,
      discount: discount - offGoods,
      isShipping: true,
    },
  ];
}
