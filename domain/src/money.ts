/** Quantities are integer thousandths of a unit. */
export const ONE_UNIT = 1000;
export const QUANTITY_DECIMALS = 3;

/** Rates are integer basis points. */
export const FULL_RATE = 10_000;
export const RATE_DECIMALS = 2;

/** amount × part ÷ whole, rounded half away from zero. Nothing else rounds money. */
export function prorate(amount: number, part: number, whole: number): number {
  // The product can pass 2^53, so it is taken in BigInt.
  const dividend = BigInt(Math.abs(amount)) * BigInt(Math.abs(part));
  const divisor = BigInt(Math.abs(whole));
  const rounded = Number((2n * dividend + divisor) / (2n * divisor));
  const isNegative = Math.sign(amount) * Math.sign(part) * Math.sign(whole) < 0;
  return isNegative ? negate(rounded) : rounded;
}

/** Unlike the minus sign, this never gives −0. */
export function negate(amount: number): number {
  return 0 - amount;
}

export function valueOf(qty: number, unitPrice: number): number {
  return prorate(unitPrice, qty, ONE_UNIT);
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Splits a total of zero or more by largest remainder, so that the shares add up to it. */
export function shareOut(total: number, weights: readonly number[]): number[] {
  const whole = BigInt(sumOf(weights, (weight) => weight));
  if (whole === 0n) return weights.map(() => 0);

  const shares = weights.map((weight) => {
    const exact = BigInt(total) * BigInt(weight);
    return { amount: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const leftOver = total - sumOf(shares, (share) => share.amount);
  const byRemainder = [...shares].sort((first, second) => second.remainder - first.remainder);
  for (const share of byRemainder.slice(0, leftOver)) share.amount += 1;
  return shares.map((share) => share.amount);
}

/** 125050 with two decimals is "1250.50". */
export function toDecimalText(value: number, decimals: number): string {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals);
  const fraction = decimals > 0 ? `.${digits.slice(-decimals)}` : '';
  return `${value < 0 ? '-' : ''}${whole}${fraction}`;
}

/** 2500 with three decimals is "2.5". */
export function toShortDecimalText(value: number, decimals: number): string {
  const text = toDecimalText(value, decimals);
  return decimals > 0 ? text.replace(/\.?0+$/, '') : text;
}

export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}
