export const orderStatuses = ['new', 'accepted', 'invoiced', 'rejected'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export interface OrderItem {
  /** Empty where the site keeps no SKU for the product. */
  sku: string;
  name: string | null;
  qty: number;
  price: number;
  discount: number;
}
