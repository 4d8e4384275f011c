export type Cell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it, empty rows included. */
  number: number;
  cells: Cell[];
  hasBrokenQuotes?: boolean;
}

/** One way to read a file: a sheet of a workbook, or a CSV split at one kind of separator. */
export interface Sheet {
  name?: string;
  separator?: string;
  /** The first rows that hold anything, and no more than `limit`. */
  readRows(limit: number): SheetRow[];
}

/** A rule drawn with dashes is as empty as a row of bare separators. */
export function holdsAnything(cells: Cell[]): boolean {
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)));
}

/** Text on one line, without the control characters that other programs leave in it. */
export function tidyText(cell: Cell = ''): string {
  if (typeof cell === 'number' || cell === '') return String(cell);
  return cell
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/\p{Cc}/gu, '')
    .trim();
}

/** Enough of a cell for its user to know it. */
export function excerptOf(cell: Cell | undefined): string {
  return tidyText(cell).slice(0, 60);
}
