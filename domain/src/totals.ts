import { FULL_RATE, prorate, shareOut, sumOf, valueOf } from './money';

export const taxCategories = ['standard', 'zeroRated', 'exempt'] as const;
export type TaxCategory = (typeof taxCategories)[number];

export interface PricedLine {
  qty: number;
  unitPrice: number;
  discount: number;
  taxCategory: TaxCategory;
}

export interface LineShare {
  net: number;
  vat: number;
}

export interface Totals {
  subtotal: number;
  vat: number;
  total: number;
}

export function lineAmount(line: Omit<PricedLine, 'taxCategory'>): number {
  return valueOf(line.qty, line.unitPrice) - line.discount;
}

export function calculateTotals<Line extends PricedLine>(
  pricedLines: readonly Line[],
  vatRate: number,
  pricesIncludeVat: boolean,
): Totals & { lines: (Line & LineShare)[] } {
  const taxed = pricedLines.map((line) => (line.taxCategory === 'standard' ? lineAmount(line) : 0));
  const vatShares = pricesIncludeVat ? vatWithin(taxed, vatRate) : vatOnTop(taxed, vatRate);

  const lines = pricedLines.map((line, index) => {
    const vat = vatShares[index] ?? 0;
    return { ...line, net: lineAmount(line) - (pricesIncludeVat ? vat : 0), vat };
  });
  const subtotal = sumOf(lines, (line) => line.net);
  const vat = sumOf(lines, (line) => line.vat);
  return { lines, subtotal, vat, total: subtotal + vat };
}

function vatOnTop(nets: number[], vatRate: number): number[] {
  const net = sumOf(nets, (amount) => amount);
  return shareOut(prorate(net, vatRate, FULL_RATE), nets);
}

// The net is what gets rounded and shared, so that no shelf price changes.
function vatWithin(grosses: number[], vatRate: number): number[] {
  const gross = sumOf(grosses, (amount) => amount);
  const nets = shareOut(prorate(gross, FULL_RATE, FULL_RATE + vatRate), grosses);
  return grosses.map((amount, index) => amount - (nets[index] ?? 0));
}
