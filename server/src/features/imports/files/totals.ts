import type { ColumnMatching } from '@mizan/domain/api/imports';
import { toSearchText } from '@mizan/domain/arabicText';
import { codeFields } from '../fields';
import { excerptOf, holdsAnything, type Cell, type SheetRow } from './sheet';

const TOTALS_LABELS = [
  /^(ال)?(اجمالي|مجموع)([ :]|$)/,
  /^(sum|(grand |sub[ -]?)?totals?)( (amount|balances?|due|qty|quantity|stock|value))? ?:?$/,
];

/** A row with a code of its own is a record, since "Total" is also a brand of oil. */
export function isTotals({ cells }: SheetRow, columns: ColumnMatching): boolean {
  const [label, ...otherWords] = cells.filter(isWords);
  if (label === undefined || otherWords.length > 0) return false;

  const codes = [...codeFields, 'mizanId' as const].map(
    (field) => cells[columns[field] ?? -1] ?? '',
  );
  if (holdsAnything(codes.filter((code) => code !== label))) return false;
  return TOTALS_LABELS.some((pattern) => pattern.test(toSearchText(excerptOf(label))));
}

function isWords(cell: Cell): boolean {
  return /\p{L}/u.test(String(cell)) && !/\p{N}/u.test(String(cell));
}
