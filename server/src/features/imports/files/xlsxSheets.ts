import { posix } from 'node:path';
import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { holdsAnything, type Cell, type Sheet, type SheetRow } from './sheet';
import { openArchive, type Attributes, type WalkPart } from './xlsxArchive';
import { createCellReader, type StoredCell } from './xlsxCells';
import { COLUMN_LETTERS } from './xlsxParts';

/**
 * A workbook's visible sheets. They are read from the XML, since read-excel-file drops the zeros
 * that a number format adds and reads #N/A as an empty cell.
 */
export function xlsxSheets(bytes: Uint8Array): Sheet[] {
  const walk = refusingDamage(() => openArchive(bytes));
  const sheets = listSheets((path, visitor) => refusingDamage(() => walk(path, visitor)));
  if (sheets.length === 0) throw new Refusal('fileUnreadable');
  return sheets;
}

function refusingDamage<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('fileUnreadable');
  }
}

function listSheets(walk: WalkPart): Sheet[] {
  const links = elementsOf(walk, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const pathOf = (isWanted: (link: Attributes) => boolean | undefined): string =>
    posix.resolve('/xl', links.find(isWanted)?.Target ?? '').slice(1);
  const readCell = createCellReader(walk, {
    strings: pathOf((link) => link.Type?.endsWith('/sharedStrings')),
    styles: pathOf((link) => link.Type?.endsWith('/styles')),
  });

  return elementsOf(walk, 'xl/workbook.xml', 'sheet')
    .filter(({ state = 'visible' }) => state === 'visible')
    .slice(0, limits.importSheets)
    .map((sheet) => {
      const path = pathOf((link) => link.Id === sheet['r:id']);
      return { name: sheet.name, readRows: (limit) => readRows(walk, path, readCell, limit) };
    });
}

function elementsOf(walk: WalkPart, path: string, wanted: string): Attributes[] {
  const found: Attributes[] = [];
  walk(path, {
    open(tag, attributes) {
      if (tag === wanted) found.push(attributes);
    },
  });
  return found;
}

function readRows(
  walk: WalkPart,
  path: string,
  readCell: (cell: StoredCell) => Cell,
  limit: number,
): SheetRow[] {
  const rows: SheetRow[] = [];
  let row: SheetRow = { number: 0, cells: [] };
  let cell: StoredCell = { text: '' };
  let column = 0;

  walk(path, {
    open(tag, { r: address, t: type, s: style }) {
      if (tag === 'row') row = { number: Number(address ?? row.number + 1), cells: [] };
      if (tag === 'f') cell.hasFormula = true;
      if (tag !== 'c') return;
      cell = { type, style, text: '' };
      column = address ? columnOf(address) : row.cells.length;
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') cell.text += text;
      if (tag === 'c' && column < limits.importColumns) row.cells[column] = readCell(cell);
      if (tag === 'row' && holdsAnything(row.cells)) rows.push(row);
    },
    isDone: () => rows.length >= limit,
  });
  return rows.slice(0, limit);
}

/** A7 is in column 0, and AA7 in column 26. */
function columnOf(address: string): number {
  let column = 0;
  for (const letter of address.replace(/\d+$/, '').toUpperCase()) {
    column = column * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return column - 1;
}
