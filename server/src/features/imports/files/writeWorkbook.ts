import { importFields, type ImportField, type ImportList } from '@mizan/domain/api/imports';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { fieldTitles, listTitles } from '@mizan/domain/importWords';
import { QUANTITY_DECIMALS, toShortDecimalText } from '@mizan/domain/money';
import { Zip, ZipDeflate } from 'fflate';
import { amountFields, choiceWords, quantityFields, type ExportRow } from '../fields';
import { unpack, type Packed } from '../packedRows';
import {
  cellStyles,
  COLUMN_LETTERS,
  fixedParts,
  SHEET_PATH,
  SPREADSHEET_NAMESPACE,
} from './xlsxParts';

export interface ListToWrite {
  list: ImportList;
  currency: CurrencyCode;
  /** Left out for a template. */
  rows?: Packed;
}

/** Packs each row as it comes. write-excel-file holds them all first, in 190 MB for 50,000. */
export function writeWorkbook(content: ListToWrite): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function addPart(path: string, pieces: Iterable<string>): void {
    const part = new ZipDeflate(path);
    archive.add(part);
    part.push(Buffer.from('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>'));
    for (const piece of pieces) part.push(Buffer.from(piece));
    part.push(new Uint8Array(), true);
  }

  for (const [path, xml] of Object.entries(fixedParts(listTitles[content.list]))) {
    addPart(path, [xml]);
  }
  addPart(SHEET_PATH, sheetXml(content));
  archive.end();
  return Buffer.concat(chunks);
}

function* sheetXml({ list, currency, rows }: ListToWrite): Generator<string> {
  const fields = importFields[list].filter((field) => rows || field !== 'mizanId');
  const rowXml = (row: number, cellXml: (field: ImportField, address: string) => string): string =>
    `<row r="${row}">${fields.map((field, column) => cellXml(field, addressOf(column, row))).join('')}</row>`;

  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView rightToLeft="1" workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${fields.map(columnXml).join('')}</cols><sheetData>`;
  let row = 1;
  yield rowXml(row, (field, address) => textXml(address, fieldTitles[field], cellStyles.header));
  for (const record of unpack<ExportRow>(rows ?? [])) {
    row += 1;
    yield rowXml(row, (field, address) => valueXml(address, record, field, currency));
  }
  yield '</sheetData></worksheet>';
}

function addressOf(column: number, row: number): string {
  return `${COLUMN_LETTERS[column]}${row}`;
}

// In a column formatted as text, Excel keeps typed zeros, and takes =A1 for no formula.
function columnXml(field: ImportField, column: number): string {
  const isNumber = amountFields.includes(field) || quantityFields.includes(field);
  const style = isNumber ? cellStyles.number : cellStyles.text;
  const width = field === 'name' ? 40 : 18;
  return `<col min="${column + 1}" max="${column + 1}" width="${width}" customWidth="1" style="${style}"/>`;
}

function valueXml(
  address: string,
  record: ExportRow,
  field: ImportField,
  currency: CurrencyCode,
): string {
  const value = record[field] ?? '';
  if (typeof value === 'number') {
    const decimals = amountFields.includes(field)
      ? currencies[currency].decimals
      : QUANTITY_DECIMALS;
    return `<c r="${address}"><v>${toShortDecimalText(value, decimals)}</v></c>`;
  }
  const word = choiceWords[field]?.find((choice) => choice.value === value)?.words[0];
  return textXml(address, word ?? String(value), cellStyles.text);
}

// What XML forbids, and the underscore of text that looks like an escape.
const FORBIDDEN = /[\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;
const MARKUP = /[&<>]/g;

function textXml(address: string, text: string, style: number): string {
  if (text === '') return '';
  const escaped = text
    .replace(
      FORBIDDEN,
      (letter) => `_x${letter.charCodeAt(0).toString(16).padStart(4, '0').toUpperCase()}_`,
    )
    .replace(MARKUP, (letter) => `&#${letter.charCodeAt(0)};`);
  return `<c r="${address}" s="${style}" t="inlineStr"><is><t>${escaped}</t></is></c>`;
}
