import type { OrderItem } from '@mizan/domain/api/orders';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { limits } from '@mizan/domain/limits';
import { ONE_UNIT, prorate, valueOf } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { toInteger, type NumberOrText } from './siteFields';

/** What a translation needs to know of the website that sent an order. */
export interface Site {
  currency: CurrencyCode;
  pricesIncludeVat: boolean;
}

export function toAmount(site: Site, value: NumberOrText | null | undefined): number {
  return toInteger(value, currencies[site.currency].decimals);
}

export function requireCurrency(site: Site, currency: string | null | undefined): void {
  if (currency && currency.toUpperCase() !== site.currency) throw new Refusal('wrongCurrency');
}

/** A store cannot be asked to send a shorter name, so a long one is cut and the order kept. */
export function toName(...parts: (string | null | undefined)[]): string {
  return parts.join(' ').trim().slice(0, limits.nameLength);
}

export function toPhone(phone: NumberOrText | null | undefined): string | null {
  return String(phone ?? '').slice(0, limits.codeLength) || null;
}

export const UNNAMED_BUYER = 'عميل الموقع';

/**
 * A unit price and a discount, from a line's value before its discount and what was paid for it.
 * 10.00 for three has no unit price, and becomes 3 × 3.34 less 0.02.
 */
export function priceLine(
  qty: number,
  value: number,
  paid: number,
): Pick<OrderItem, 'qty' | 'price' | 'discount'> {
  if (qty <= 0) throw new Refusal('invalidInput', { quantity: 'mustBePositive' });
  const nearest = prorate(Math.max(value, paid), ONE_UNIT, qty);
  const price = valueOf(qty, nearest) < paid ? nearest + 1 : nearest;
  return { qty, price, discount: valueOf(qty, price) - paid };
}
