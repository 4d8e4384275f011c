import { unparse } from 'papaparse';

// Without it, Excel reads the Arabic as Latin-1.
export const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run. A negative amount starts the same way, and must stay a number.
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

export function csvLines(rows: unknown[][]): string {
  return rows.length > 0 ? `${unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';
}
