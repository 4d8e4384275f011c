import { currencies } from '@mizan/domain/currencies';
import { toDecimalText } from '@mizan/domain/money';
import type { Context } from '../../../context';
import { BYTE_ORDER_MARK, csvLines } from '../../../http/csvLines';
import { FileAnswer } from '../../../http/fileAnswer';

/** A number is an amount of money, in minor units. */
export type Table = (string | number)[][];

/** Takes a table in parts, so that a long one is only ever whole as bytes. */
export function csvFile({ company }: Context, parts: Iterable<Table>): FileAnswer {
  const { decimals } = currencies[company.currency];
  const chunks = [Buffer.from(BYTE_ORDER_MARK)];
  for (const table of parts) {
    const rows = table.map((row) =>
      row.map((cell) => (typeof cell === 'number' ? toDecimalText(cell, decimals) : cell)),
    );
    chunks.push(Buffer.from(csvLines(rows)));
  }
  return new FileAnswer('text/csv; charset=utf-8', Buffer.concat(chunks));
}
