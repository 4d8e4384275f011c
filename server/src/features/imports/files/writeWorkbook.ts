import { importFields, type ImportField, type ImportList } from '@mizan/domain/api/imports';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { fieldTitles, listTitles } from '@mizan/domain/importWords';
import { QUANTITY_DECIMALS, toDecimalText } from '@mizan/domain/money';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { amountFields, choiceWords, quantityFields, type ExportRow } from '../fields';
import { unpack, type Packed } from '../packedRows';

export interface ListToWrite {
  list: ImportList;
  currency: CurrencyCode;
  /** Left out for a template. */
  rows?: Packed;
}

// A template's empty cells are formatted as text, so that Excel keeps the zeros typed into them.
const TEMPLATE_ROWS = 1000;
const TEXT_FORMAT = '@';

export function writeWorkbook({ list, currency, rows }: ListToWrite): Promise<Uint8Array> {
  const fields = importFields[list].filter((field) => rows || field !== 'mizanId');
  const records = rows ? unpack<ExportRow>(rows) : Array<ExportRow>(TEMPLATE_ROWS).fill({});
  const header = fields.map((field): Cell => ({ value: fieldTitles[field], fontWeight: 'bold' }));
  const body = Array.from(records, (record) =>
    fields.map((field) => toCell(record, field, currency)),
  );

  return writeXlsxFile([header, ...body], {
    sheet: listTitles[list],
    rightToLeft: true,
    stickyRowsCount: 1,
    columns: fields.map((field) => ({ width: field === 'name' ? 40 : 18 })),
  }).toBuffer();
}

function toCell(record: ExportRow, field: ImportField, currency: CurrencyCode): Cell {
  const value = record[field];
  const toNumber = (decimals: number): Cell =>
    typeof value === 'number' ? Number(toDecimalText(value, decimals)) : null;
  if (amountFields.includes(field)) return toNumber(currencies[currency].decimals);
  if (quantityFields.includes(field)) return toNumber(QUANTITY_DECIMALS);

  const word = choiceWords[field]?.find((choice) => choice.value === value)?.words[0];
  // As text, a name such as =A1 is no formula, even after its cell is edited.
  return word ?? { type: String, value: String(value ?? ''), format: TEXT_FORMAT };
}
