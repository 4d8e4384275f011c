import { kindOfList, type ImportList } from '@mizan/domain/api/imports';
import type { Page } from '@mizan/domain/api/paging';
import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import type { Context } from '../../context';
import { listParties } from '../parties/queries';
import { listProducts } from '../products/queries';
import type { ExportRow } from './fields';
import { writeInFileProcess } from './fileProcess';
import { inBatches } from './inBatches';
import { pack, type Packed } from './packedRows';

/** A list as a workbook that imports again, with that branch's stock. Archived records stay out. */
export async function exportList(
  context: Context,
  list: ImportList,
  branchId: string,
): Promise<Uint8Array> {
  const records = list === 'products' ? productRows(context, branchId) : partyRows(context, list);
  const rows: Packed = [];
  await inBatches(records, (batch) => rows.push(...pack(batch)));
  return writeInFileProcess({ list, currency: context.company.currency, rows });
}

function* productRows(context: Context, branchId: string): Generator<ExportRow> {
  for (const { id, archived, stock, ...product } of everyItem((cursor) =>
    listProducts(context, { cursor }),
  )) {
    yield { ...product, qty: stock.find((level) => level.branchId === branchId)?.qty };
  }
}

function* partyRows(context: Context, list: keyof typeof kindOfList): Generator<ExportRow> {
  const kind = kindOfList[list];
  for (const party of everyItem((cursor) => listParties(context, { kind, cursor }))) {
    const { id, name, phone, email, taxNo, openingBalance, address } = party;
    yield { mizanId: id, name, phone, email, taxNo, openingBalance, ...address };
  }
}

function* everyItem<Item>(readPage: (cursor: string | undefined) => Page<Item>): Generator<Item> {
  let cursor: string | undefined;
  let count = 0;
  do {
    const { items, nextCursor } = readPage(cursor);
    count += items.length;
    if (count > limits.importRows) throw new Refusal('listTooLong');
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
