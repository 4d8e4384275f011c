import {
  importFields,
  type ImportField,
  type ImportList,
  type RowProblem,
} from '@mizan/domain/api/imports';
import { toSkuKey } from '@mizan/domain/arabicText';
import type { CurrencyCode } from '@mizan/domain/currencies';
import { toInternational } from '@mizan/domain/phones';
import { ValidationError } from 'yup';
import {
  amountFields,
  partyRowSchema,
  productRowSchema,
  quantityFields,
  type Value,
} from '../fields';
import type { Table } from './findTable';
import { findPossibleNotes } from './footers';
import { findMarks } from './numbers';
import { readCell, type Conventions } from './readCell';
import { excerptOf, holdsAnything, tidyText, type Cell, type SheetRow } from './sheet';
import { isTotals } from './totals';

type Values = Partial<Record<ImportField, Value>>;
type Fault = Pick<RowProblem, 'field' | 'code' | 'repeats'>;

/** Each row's values and problems. The values of a row with no problem fit its list's schema. */
export function* readRows(
  list: ImportList,
  table: Table,
  currency: CurrencyCode,
): Generator<{ number: number; values: Values; problems: RowProblem[] }> {
  const cellOf = (row: SheetRow, field: ImportField): Cell =>
    row.cells[table.columns[field] ?? -1] ?? '';
  const numbers = [...amountFields, ...quantityFields].flatMap((field) =>
    table.rows.map((row) => cellOf(row, field)),
  );
  const marks = findMarks(numbers, table.sheet.separator);
  const narrowest = Math.min(...new Set(table.rows.map((row) => row.cells.length)));
  const firstRows = new Map<string, number>();
  const possibleNotes = findPossibleNotes(table.rows, table.columns);

  for (const row of table.rows) {
    const conventions = { currency, marks, unit: tidyText(cellOf(row, 'unit')) };
    const { values, faults } = readValues(list, (field) => cellOf(row, field), conventions);
    faults.push(...checkValues(list, values));
    for (const [field, identity] of identitiesOf(list, values, currency)) {
      const repeats = firstRows.get(`${field} ${identity}`);
      if (repeats) faults.push({ field, code: 'repeatedInFile', repeats });
      else firstRows.set(`${field} ${identity}`, row.number);
    }
    if (possibleNotes.includes(row)) faults.push({ field: 'name', code: 'noteOrRecord' });

    const rowFault = checkWholeRow(table, row, narrowest);
    const problems = (rowFault ? [rowFault] : faults).map((fault) => ({
      row: row.number,
      ...fault,
      value: fault.field && excerptOf(cellOf(row, fault.field)),
    }));
    yield { number: row.number, values: problems.length > 0 ? {} : values, problems };
  }
}

/** A fault after which none of the row's cells can be trusted. */
function checkWholeRow(table: Table, row: SheetRow, narrowest: number): Fault | undefined {
  if (row.hasBrokenQuotes) return { code: 'brokenQuotes' };
  if (isSplitWrongly(table, row, narrowest)) return { code: 'moreCellsThanHeaders' };
  // Read as a customer, a subtotal would double the balances above it.
  return isTotals(row, table.columns) ? { code: 'totalsAmongRows' } : undefined;
}

function isSplitWrongly({ sheet, header }: Table, { cells }: SheetRow, narrowest: number): boolean {
  if (!sheet.separator || cells.length <= header.cells.length) return false;
  if (holdsAnything(cells.slice(header.cells.length))) return true;
  // Some programs end every row, but not the header, with a separator.
  if (cells.length === narrowest && header.cells.at(-1) !== '') return false;
  // Where the last column is empty, an unquoted 1,250 pushes only an empty cell past the headers.
  return sheet.separator === ',' && /,\d{1,3},\d{3}\b/.test(cells.join());
}

function readValues(
  list: ImportList,
  cellOf: (field: ImportField) => Cell,
  conventions: Conventions,
): { values: Values; faults: Fault[] } {
  const values: Values = {};
  const faults: Fault[] = [];
  for (const field of importFields[list]) {
    const reading = readCell(field, cellOf(field), conventions);
    if ('problem' in reading) faults.push({ field, code: reading.problem });
    else values[field] = reading.value;
  }
  return { values, faults };
}

function checkValues(list: ImportList, values: Values): Fault[] {
  const schema = list === 'products' ? productRowSchema : partyRowSchema;
  try {
    schema.validateSync(values, { strict: true, abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path, message }) => ({
      field: importFields[list].find((field) => field === path),
      code: message,
    }));
  }
}

/** What no two rows of a file may share. */
function identitiesOf(
  list: ImportList,
  values: Values,
  currency: CurrencyCode,
): [ImportField, Value][] {
  const { barcode, sku = barcode, name, phone = '', mizanId } = values;
  const identities: [ImportField, Value][] = [];
  if (sku) identities.push(['sku', toSkuKey(String(sku))]);
  if (barcode) identities.push(['barcode', barcode]);
  if (mizanId) identities.push(['mizanId', mizanId]);
  else if (name && list !== 'products') {
    identities.push(['name', `${name} ${toInternational(String(phone), currency) ?? phone}`]);
  }
  return identities;
}
