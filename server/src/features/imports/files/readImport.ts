import {
  importFields,
  type ColumnMatching,
  type FileLayout,
  type ImportList,
  type RowProblem,
} from '@mizan/domain/api/imports';
import { Refusal } from '@mizan/domain/refusals';
import { pack, type Packed } from '../packedRows';
import { findOtherPricing, findTwinHeaders, type Pricing } from './checkHeaders';
import { findTable, type Table } from './findTable';
import { readRows } from './readRows';
import { excerptOf, tidyText } from './sheet';

export interface FileToRead extends Pricing {
  list: ImportList;
  bytes: Uint8Array;
  /** The user's own matching, as in `sku:0,name:2`. */
  columns?: string;
}

export interface ReadFile {
  layout: FileLayout;
  headerProblems: RowProblem[];
  rows: Packed;
}

/** Finds all that can be known of a file without the company's records. */
export function readImport(file: FileToRead): ReadFile {
  const { list, bytes, currency } = file;
  const chosen = file.columns ? readMatching(list, file.columns) : undefined;
  const table = findTable(list, bytes, chosen);
  const twins = chosen ? [] : findTwinHeaders(list, table);
  return {
    layout: layoutOf(table),
    headerProblems: [...twins, ...findOtherPricing(table, file)],
    rows: pack(readRows(list, table, currency)),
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

function layoutOf({ sheet, header, columns, rows }: Table): FileLayout {
  const firstRows = rows.slice(0, 100);
  const headers = Array.from(header.cells, (title, column) => ({
    title: excerptOf(title),
    example: excerptOf(firstRows.map(({ cells }) => cells[column]).find(tidyText)),
  }));
  return { sheetName: sheet.name, headerRow: header.number, headers, columns };
}
