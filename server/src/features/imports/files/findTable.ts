import type { ColumnMatching, ImportList } from '@mizan/domain/api/imports';
import { listTitles } from '@mizan/domain/importWords';
import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { csvSheets } from './csvSheets';
import { isFooter } from './footers';
import { headerKey, matchColumns } from './headers';
import { tidyText, type Sheet, type SheetRow } from './sheet';
import { isTotals } from './totals';
import { xlsxSheets } from './xlsxSheets';

export interface Table {
  sheet: Sheet;
  header: SheetRow;
  columns: ColumnMatching;
  rows: SheetRow[];
}

const ROWS_TO_SEARCH = 30;
// Enough to tell a full file, with its title and its closing lines, from one that is too long.
const ROWS_TO_READ = limits.importRows + 2 * ROWS_TO_SEARCH;

/** Finds the list in a file: its sheet or separator, its header, and the rows under that. */
export function findTable(list: ImportList, bytes: Uint8Array, chosen?: ColumnMatching): Table {
  const { sheet, header } = findHeader(list, sheetsOf(bytes));
  const columns = chosen ?? matchColumns(list, header.cells);
  const read = sheet.readRows(ROWS_TO_READ);
  // A printed report repeats its header and its footer on every page.
  const isHeader = (row: SheetRow): boolean =>
    header.cells.every((title, column) => row.cells[column] === title);
  const rows = read.filter(
    (row) => row.number > header.number && !isHeader(row) && !isFooter(row, columns),
  );
  const last = rows.at(-1);
  if (last && isTotals(last, columns)) rows.pop();

  if (read.length === ROWS_TO_READ || rows.length > limits.importRows) {
    throw new Refusal('fileHasTooManyRows');
  }
  if (rows.length === 0) throw new Refusal('fileHasNoRows');
  return { sheet, header, columns, rows };
}

// By content, since phones report a CSV under half a dozen media types, one of them Excel's.
function sheetsOf(bytes: Uint8Array): Sheet[] {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  const isOldOrLockedWorkbook = signature === 'd0cf11e0';
  if (isOldOrLockedWorkbook) throw new Refusal('fileUnreadable');
  return signature === '504b0304' ? xlsxSheets(bytes) : csvSheets(bytes);
}

/** The row with the most known headers or, where none is known, the first of the widest. */
function findHeader(list: ImportList, sheets: Sheet[]): Pick<Table, 'sheet' | 'header'> {
  const named = sheets.filter((sheet) => isNamedFor(list, sheet));
  const candidates = (named.length > 0 ? named : sheets).flatMap((sheet) =>
    sheet.readRows(ROWS_TO_SEARCH).map((row) => {
      const cells = row.cells.slice(0, limits.importColumns);
      const known = Object.keys(matchColumns(list, cells)).length;
      return { sheet, header: { ...row, cells }, known, width: cells.filter(tidyText).length };
    }),
  );
  const [best] = candidates.sort(
    (first, second) => second.known - first.known || second.width - first.width,
  );
  if (!best) throw new Refusal('fileHasNoRows');
  return best;
}

function isNamedFor(list: ImportList, { name }: Sheet): boolean {
  // «الموردين» is as common as «الموردون».
  return [list, listTitles[list]].map(headerKey).includes(headerKey(name).replace(/ين$/, 'ون'));
}
