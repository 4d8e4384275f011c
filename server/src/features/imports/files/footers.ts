import type { ColumnMatching } from '@mizan/domain/api/imports';
import { toSearchText } from '@mizan/domain/arabicText';
import { excerptOf, holdsAnything, type Cell, type SheetRow } from './sheet';

const FOOTER_WORDINGS = [
  /^(طبع|طبعت|صدر|اعد|انشي|تمت? \S+)( هذا)?( التقرير)? (بواسطه|بتاريخ|في|من)([ :]|$)/,
  /^(تاريخ|وقت) (الطباعه|التصدير|التقرير)/,
  /^عدد (العملاء|الموردين|الاصناف|السجلات|الصفوف)|^نهايه (التقرير|الكشف|القايمه)$/,
  /^(printed|generated|exported) (by|on|at|from)\b|^(print|report) date\b|^end of report$/,
  /^((ال)?صفحه|page):? \d+( ?(من|of|\/) ?\d+)?$/,
];
const LONGEST_NOTE = 3;

/** What a program prints under a list, such as «طُبع بواسطة النظام» or "Page 1 of 2". */
export function isFooter(row: SheetRow, columns: ColumnMatching): boolean {
  const cells = importedCells(row, columns);
  return cells.length > 0 ? cells.every(isFooterWording) : row.cells.some(isFooterWording);
}

/**
 * The last few rows, where an empty row sets them apart from a list of fuller ones and each holds
 * only a name. They are as likely to be a note in the user's own words as to be records.
 */
export function findPossibleNotes(rows: SheetRow[], columns: ColumnMatching): SheetRow[] {
  const isOnlyAName = (row: SheetRow): boolean =>
    importedCells(row, { ...columns, name: undefined }).length === 0;
  const lastFull = rows.map(isOnlyAName).lastIndexOf(false);
  if (lastFull === -1) return [];

  const start = rows.findIndex(
    (row, index) =>
      index > lastFull &&
      index >= rows.length - LONGEST_NOTE &&
      rows[index - 1]?.number !== row.number - 1,
  );
  return start === -1 ? [] : rows.slice(start);
}

function importedCells({ cells }: SheetRow, columns: ColumnMatching): Cell[] {
  return Object.values(columns)
    .map((column) => cells[column ?? -1] ?? '')
    .filter((cell) => holdsAnything([cell]));
}

function isFooterWording(cell: Cell): boolean {
  const text = toSearchText(excerptOf(cell));
  return FOOTER_WORDINGS.some((pattern) => pattern.test(text));
}
