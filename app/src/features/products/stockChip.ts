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
  return quantityChip({ qty, unit: product.unit, isLow: isLowStock(product, qty) }, format);
}

export function quantityChip(
  { qty, unit, isLow }: { qty: number; unit: string; isLow: boolean },
  format: Format,
): ChipLook {
  const label = qty === 0 ? strings.outOfStock : `${format.quantity(qty)} ${unit}`;
  if (qty <= 0) return { label, tone: 'danger' };
  return { label, tone: isLow ? 'warning' : 'muted' };
}
