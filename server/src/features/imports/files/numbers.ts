import { toLatinDigits } from '@mizan/domain/arabicText';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { parseTypedNumber, type TypedNumber } from '@mizan/domain/typedNumbers';
import type { Cell } from './sheet';

/** What a file shows of how it writes numbers. */
export interface Marks {
  decimal?: string;
  thousands?: string;
}

const otherSigns: Record<CurrencyCode, string[]> = {
  SAR: ['ريال', 'ريال سعودي', '﷼', '\u20C1', 'SR'],
  AED: ['درهم'],
  KWD: ['دينار', 'KD'],
  BHD: ['دينار', 'BD'],
  OMR: ['ريال', 'RO'],
  QAR: ['ريال', 'QR'],
  JOD: ['دينار', 'JD'],
  EGP: ['جنيه', 'LE'],
  USD: ['$'],
};

export function signsOf(currency: CurrencyCode): string[] {
  return [currency, currencies[currency].symbol, ...otherSigns[currency]];
}

/** 1,500 alone can be read two ways, but not in a file that also holds 12.50. */
export function findMarks(cells: Cell[], separator: string | undefined): Marks {
  const seen = new Set<string | undefined>();
  for (const cell of cells) {
    if (typeof cell === 'string') seen.add(/\d([.,])\d{1,2}\D*$/.exec(toLatinDigits(cell))?.[1]);
  }

  if (seen.has('.') && seen.has(',')) return {};
  if (seen.has('.')) return { decimal: '.', thousands: ',' };
  if (seen.has(',')) return { decimal: ',', thousands: '.' };
  // Where the comma is the decimal mark, spreadsheets separate fields with something else.
  return separator === ',' ? { thousands: ',' } : {};
}

// Unlike the point, the Arabic decimal mark can be read only one way.
const PLAIN_DECIMAL_MARK = '٫';
const EXPONENT = /^-?\d+(\.\d+)?e[-+]?\d+$/i;
const DOUBTFUL_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;
const AROUND_DIGITS = /^(\D*?)((?:(?<!\p{L})[.,٫])?\d(?:.*\d)?)(\D*)$/u;

/** `labels` are what may stand beside the number, such as its currency or its unit. */
export function readNumber(
  cell: Cell,
  decimals: number,
  marks: Marks,
  labels: string[],
): TypedNumber {
  if (typeof cell === 'number') return readStoredNumber(cell, decimals);
  const text = toLatinDigits(cell.normalize('NFKC'));
  if (EXPONENT.test(text)) return readStoredNumber(Number(text), decimals);

  const [, before = '', digits = '', after = ''] = AROUND_DIGITS.exec(text) ?? [];
  const label = labelKey(before + after);
  if (label && !labels.some((each) => labelKey(each) === label)) return { problem: 'notANumber' };

  // Accountants write −500 as 500- or (500) too.
  const isNegative = /[-−]/.test(before + after) || (before.includes('(') && after.includes(')'));
  return parseTypedNumber((isNegative ? '-' : '') + settleMark(digits, marks), decimals);
}

// A spreadsheet keeps 15 digits. Any beyond them are the noise of floating point.
function readStoredNumber(value: number, decimals: number): TypedNumber {
  const text = String(Number(value.toPrecision(15)));
  return parseTypedNumber(text.replace('.', PLAIN_DECIMAL_MARK), decimals);
}

function settleMark(digits: string, marks: Marks): string {
  const mark = DOUBTFUL_MARK.exec(digits)?.[1];
  if (!mark) return digits;
  if (mark === marks.thousands) return digits.replace(mark, '');
  return mark === marks.decimal ? digits.replace(mark, PLAIN_DECIMAL_MARK) : digits;
}

function labelKey(label: string): string {
  return label
    .normalize('NFKC')
    .replace(/[-−+().\s]/g, '')
    .toLowerCase();
}
