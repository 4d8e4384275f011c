import { currencies } from '@mizan/domain/currencies';
import { toDecimalText } from '@mizan/domain/money';
import type { Context } from '../../../context';
import { BYTE_ORDER_MARK, csvLines } from '../../../http/csvLines';
import { FileAnswer } from '../../../http/fileAnswer';

/** A number is an amount of money, in minor units. */
export type Table = (string | number)[][];

/** Takes a table in parts, and asks for each only when the file is read that far. */
export function csvFile({ company }: Context, parts: Iterable<Table>): FileAnswer {
  const { decimals } = currencies[company.currency];
  return new FileAnswer('text/csv; charset=utf-8', csvParts(parts, decimals));
}

function* csvParts(parts: Iterable<Table>, decimals: number): Iterable<Buffer> {
  yield Buffer.from(BYTE_ORDER_MARK);
  for (const table of parts) {
    const rows = table.map((row) =>
      row.map((cell) => (typeof cell === 'number' ? toDecimalText(cell, decimals) : cell)),
    );
    yield Buffer.from(csvLines(rows));
  }
}
