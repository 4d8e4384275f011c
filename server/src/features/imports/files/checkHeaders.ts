import {
  importFields,
  type ImportField,
  type ImportList,
  type RowProblem,
} from '@mizan/domain/api/imports';
import { toSearchText } from '@mizan/domain/arabicText';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { amountFields } from '../fields';
import type { Table } from './findTable';
import { headerKey } from './headers';
import { excerptOf } from './sheet';

/** How the company keeps its amounts. */
export interface Pricing {
  currency: CurrencyCode;
  pricesIncludeVat: boolean;
}

const WITHOUT_VAT = /(غير شامله?|قبل|دون) (ال|لل)?ضريبه|\b(ex|excl\w*|before|without)\b.*(vat|tax)/;
const WITH_VAT = /(شامله?|بعد|مع) (ال|لل)?ضريبه|\b(inc|incl\w*|after|with)\b.*(vat|tax)/;

/** Of two columns called «السعر», only the user knows which is meant. */
export function findTwinHeaders(list: ImportList, { header, columns }: Table): RowProblem[] {
  const keys = Array.from(header.cells, headerKey);
  const hasTwin = (field: ImportField): boolean =>
    keys.filter((key) => key === keys[columns[field] ?? -1]).length > 1;
  return importFields[list]
    .filter(hasTwin)
    .map((field) => ({ row: header.number, field, code: 'twinHeaders' }));
}

/** Under "Price (USD)" every cell is a valid number, and every one would be read wrongly. */
export function findOtherPricing({ header, columns }: Table, pricing: Pricing): RowProblem[] {
  return amountFields.flatMap((field) => {
    const title = excerptOf(header.cells[columns[field] ?? -1]);
    const problem = { row: header.number, field, value: title };
    if (namesOtherCurrency(title, pricing.currency)) return { ...problem, code: 'otherCurrency' };
    if (field === 'price' && includesVat(title) === !pricing.pricesIncludeVat) {
      return { ...problem, code: 'otherVatBasis' };
    }
    return [];
  });
}

function namesOtherCurrency(title: string, currency: CurrencyCode): boolean {
  const words = title.toUpperCase().split(/[^A-Z]+/);
  return words.some((word) => word in currencies && word !== currency);
}

/** Undefined where the title does not say. */
function includesVat(title: string): boolean | undefined {
  const text = toSearchText(title);
  if (WITHOUT_VAT.test(text)) return false;
  return WITH_VAT.test(text) ? true : undefined;
}
