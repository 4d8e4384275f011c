import { tidyNumber } from '@mizan/domain/addresses';
import type { ImportField } from '@mizan/domain/api/imports';
import { toLatinDigits } from '@mizan/domain/arabicText';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { QUANTITY_DECIMALS } from '@mizan/domain/money';
import { amountFields, choiceWords, codeFields, quantityFields, type Value } from '../fields';
import { headerKey } from './headers';
import { readNumber, signsOf, type Marks } from './numbers';
import { tidyText, type Cell } from './sheet';
import { DATE_CELL } from './xlsxCells';

export type Reading = { value: Value | undefined } | { problem: string };

export interface Conventions {
  currency: CurrencyCode;
  marks: Marks;
  /** The row's own unit, which may follow its quantities. */
  unit: string;
}

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|##+)$/;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const FIRST_INEXACT_NUMBER = 1e15;

export function readCell(
  field: ImportField,
  cell: Cell,
  { currency, marks, unit }: Conventions,
): Reading {
  const text = tidyText(cell);
  if (/^[-–—]?$/.test(text)) return { value: undefined };
  if (text === DATE_CELL) return { problem: 'cellIsDate' };
  if (SPREADSHEET_ERROR.test(text)) return { problem: 'cellHasError' };

  if (amountFields.includes(field)) {
    return readNumber(cell, currencies[currency].decimals, marks, signsOf(currency));
  }
  if (quantityFields.includes(field)) return readNumber(cell, QUANTITY_DECIMALS, marks, [unit]);
  if (codeFields.includes(field)) return readCode(field, cell);

  const choices = choiceWords[field];
  if (!choices) return { value: text };
  const choice = choices.find(({ words }) =>
    words.some((word) => word === text || headerKey(word) === headerKey(text)),
  );
  return choice ? { value: choice.value } : { problem: 'unknownChoice' };
}

function readCode(field: ImportField, cell: Cell): Reading {
  // ="00417" and '00417 are how other programs make Excel keep the zeros.
  const code = toLatinDigits(tidyText(cell)).replace(/^="(.*)"$|^'(\+?\d+)$/, '$1$2');
  const hasLostDigits =
    typeof cell === 'number' ? cell >= FIRST_INEXACT_NUMBER : SHORTENED_NUMBER.test(code);
  if (hasLostDigits) return { problem: 'digitsLost' };
  if (field === 'sku') return { value: code };

  const whole = code.replace(/^(\d+)\.0{1,2}$/, '$1');
  return { value: field === 'phone' ? whole : tidyNumber(whole) };
}
