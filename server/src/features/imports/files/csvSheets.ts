import { isUtf8 } from 'node:buffer';
import { Refusal } from '@mizan/domain/refusals';
import { parse } from 'papaparse';
import { holdsAnything, type Sheet, type SheetRow } from './sheet';

const SEPARATORS = [',', ';', '\t', '|', '؛', '،'];

/** A title above the header misleads a guess at the separator, so each one is offered. */
export function csvSheets(bytes: Uint8Array): Sheet[] {
  // Latin text in UTF-16 passes for UTF-8, with a zero in every other byte.
  if (!isUtf8(bytes) || bytes.subarray(0, 2).includes(0)) throw new Refusal('fileNotUtf8');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((separator) => ({
    separator,
    readRows: (limit) => readRows(text, separator, limit),
  }));
}

function readRows(text: string, separator: string, limit: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  parse<string[]>(withoutSpaceBeforeQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    // Fast mode splits the whole text first, however few rows are wanted.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      number += 1;
      if (holdsAnything(cells)) rows.push({ number, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length === limit) parser.abort();
    },
  });
  return rows;
}

// Papa Parse takes a field as quoted only if the quote is its first character.
function withoutSpaceBeforeQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(new RegExp(`(^|[${separator}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}
