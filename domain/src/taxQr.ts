import type { Company } from './api/companies';
import type { TradeDocument } from './api/documents';
import { currencies } from './currencies';
import { localTimeOf } from './days';
import { toDecimalText } from './money';

/** Text is written as UTF-8, and bytes as they are. */
export type TaxQrField = string | Uint8Array;

const LARGEST_FIELD_BYTES = 255;
const LONGEST_SELLER_NAME_BYTES = 127;

/** The tax authority's gateway is reported to refuse a longer name. An Arabic letter is two bytes. */
export function fitsTaxQr(sellerName: string): boolean {
  return new TextEncoder().encode(sellerName).length <= LONGEST_SELLER_NAME_BYTES;
}

/** Tags 1 to 5: the seller's name and VAT number, the local time, the total and the VAT. */
export function basicTaxQrFields(
  document: Pick<TradeDocument, 'company' | 'at' | 'total' | 'vat'>,
  { currency, timeZone }: Pick<Company, 'currency' | 'timeZone'>,
): string[] {
  const { decimals } = currencies[currency];
  return [
    document.company.name,
    document.company.taxNo ?? '',
    localTimeOf(new Date(document.at), timeZone),
    toDecimalText(document.total, decimals),
    toDecimalText(document.vat, decimals),
  ];
}

/** The text of a Saudi tax QR. Each field's tag is its place in the list, counted from 1. */
export function encodeTaxQr(fields: readonly TaxQrField[]): string {
  const bytes = fields.flatMap((field, index) => {
    const value = typeof field === 'string' ? new TextEncoder().encode(field) : field;
    if (value.length > LARGEST_FIELD_BYTES) throw new Error(`QR tag ${index + 1} is too long`);
    return [index + 1, value.length, ...value];
  });
  // One character a byte, since btoa throws on Arabic and Hermes has no Buffer.
  return btoa(String.fromCharCode(...bytes));
}
