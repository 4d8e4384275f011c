import { FULL_RATE, prorate, shareOut, sumOf, valueOf } from './money';
import { Refusal } from './refusals';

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

export function taxedAmount(line: PricedLine): number {
  return line.taxCategory === 'standard' ? lineAmount(line) : 0;
}

/** `printedVat` is a supplier's own figure, which takes the place of the calculated one. */
export function calculateTotals<Line extends PricedLine>(
  pricedLines: readonly Line[],
  vatRate: number,
  pricesIncludeVat: boolean,
  printedVat: number | null = null,
): Totals & { lines: (Line & LineShare)[] } {
  const taxed = pricedLines.map(taxedAmount);
  const calculated = pricesIncludeVat ? vatWithin(taxed, vatRate) : vatOnTop(taxed, vatRate);
  const vatShares = printedVat === null ? calculated : vatAsPrinted(taxed, printedVat);

  const lines = pricedLines.map((line, index) => {
    const vat = vatShares[index] ?? 0;
    return { ...line, net: lineAmount(line) - (pricesIncludeVat ? vat : 0), vat };
  });
  return addUpLines(lines);
}

export function addUpLines<Line extends LineShare>(lines: Line[]): Totals & { lines: Line[] } {
  const subtotal = sumOf(lines, (line) => line.net);
  const vat = sumOf(lines, (line) => line.vat);
  return { lines, subtotal, vat, total: subtotal + vat };
}

function vatAsPrinted(taxed: number[], printedVat: number): number[] {
  if (printedVat > sumOf(taxed, (amount) => amount)) {
    throw new Refusal('printedVatTooLarge', { printedVat: 'printedVatTooLarge' });
  }
  return shareOut(printedVat, taxed);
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
