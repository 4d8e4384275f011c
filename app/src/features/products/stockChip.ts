import type { Product } from '@mizan/domain/api/products';
import { isLowStock } from '@mizan/domain/stock';
import { stockOf } from '../../data/replica/products';
import type { ChipLook } from '../../ui/Chip';
import type { Format } from '../../ui/format';
import { strings } from './strings';

export function stockChip(
  product: Product,
  branchId: string | undefined,
  format: Format,
): ChipLook {
  if (product.isService) return { label: strings.service, tone: 'info' };
  const qty = stockOf(product, branchId);
  const label = qty === 0 ? strings.outOfStock : `${format.quantity(qty)} ${product.unit}`;
  if (qty <= 0) return { label, tone: 'danger' };
  return { label, tone: isLowStock(product, qty) ? 'warning' : 'muted' };
}

/** For a quantity that is written beside it. */
export function shortageChip(qty: number, isLow: boolean): ChipLook | undefined {
  if (qty <= 0) return { label: strings.outOfStock, tone: 'danger' };
  return isLow ? { label: strings.low, tone: 'warning' } : undefined;
}
