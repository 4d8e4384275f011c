import { currencies } from '@mizan/domain/currencies';
import { toDecimalText } from '@mizan/domain/money';
import { unparse } from 'papaparse';
import type { Context } from '../../../context';
import { FileAnswer } from '../../../http/fileAnswer';

/** A number is an amount of money, in minor units. */
export type Table = (string | number)[][];

// Without it, Excel reads the Arabic as Latin-1.
const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run. A negative amount starts the same way, and must stay a number.
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Takes a table in parts, so that a long one is only ever whole as bytes. */
export function csvFile({ company }: Context, parts: Iterable<Table>): FileAnswer {
  const { decimals } = currencies[company.currency];
  const chunks = [Buffer.from(BYTE_ORDER_MARK)];
  for (const table of parts) {
    const rows = table.map((row) =>
      row.map((cell) => (typeof cell === 'number' ? toDecimalText(cell, decimals) : cell)),
    );
    if (rows.length > 0)
      chunks.push(Buffer.from(`${unparse(rows, { escapeFormulae: FORMULA })}\r\n`));
  }
  return new FileAnswer('text/csv; charset=utf-8', Buffer.concat(chunks));
}
