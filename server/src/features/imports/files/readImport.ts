import {
  importFields,
  type ColumnMatching,
  type FileLayout,
  type ImportField,
  type ImportList,
  type RowProblem,
} from '@mizan/domain/api/imports';
import type { CurrencyCode } from '@mizan/domain/currencies';
import { Refusal } from '@mizan/domain/refusals';
import { pack, type Packed } from '../packedRows';
import { findTable, type Table } from './findTable';
import { headerKey, matchColumns } from './headers';
import { readRows } from './readRows';
import { excerptOf, tidyText } from './sheet';

export interface FileToRead {
  list: ImportList;
  bytes: Uint8Array;
  currency: CurrencyCode;
  /** The user's own matching, as in `sku:0,name:2`. */
  columns?: string;
}

export interface ReadFile {
  layout: FileLayout;
  headerProblems: RowProblem[];
  rows: Packed;
}

/** Finds all that can be known of a file without the company's records. */
export function readImport({ list, bytes, currency, columns: chosen }: FileToRead): ReadFile {
  const table = findTable(list, bytes);
  const columns = chosen ? readMatching(list, chosen) : matchColumns(list, table.header.cells);
  return {
    layout: layoutOf(table, columns),
    headerProblems: chosen ? [] : findTwinHeaders(list, table, columns),
    rows: pack(readRows(list, table, columns, currency)),
  };
}

function readMatching(list: ImportList, chosen: string): ColumnMatching {
  const columns: ColumnMatching = {};
  for (const [name, column] of chosen.split(',').map((pair) => pair.split(':'))) {
    const field = importFields[list].find((each) => each === name);
    if (!field) throw new Refusal('invalidInput', { columns: 'unknownField' });
    columns[field] = Number(column);
  }
  return columns;
}

function layoutOf({ sheet, header, rows }: Table, columns: ColumnMatching): FileLayout {
  const firstRows = rows.slice(0, 100);
  const headers = Array.from(header.cells, (title, column) => ({
    title: excerptOf(title),
    example: excerptOf(firstRows.map(({ cells }) => cells[column]).find(tidyText)),
  }));
  return { sheetName: sheet.name, headerRow: header.number, headers, columns };
}

/** Of two columns called «السعر», only the user knows which is meant. */
function findTwinHeaders(
  list: ImportList,
  { header }: Table,
  columns: ColumnMatching,
): RowProblem[] {
  const keys = Array.from(header.cells, headerKey);
  const hasTwin = (field: ImportField): boolean =>
    keys.filter((key) => key === keys[columns[field] ?? -1]).length > 1;
  return importFields[list]
    .filter(hasTwin)
    .map((field) => ({ row: header.number, field, code: 'twinHeaders' }));
}
