import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import type { Context } from '../../context';
import type { FileStore } from '../../fileStore';
import { BYTE_ORDER_MARK, csvLines } from '../../http/csvLines';
import type { ZipFile } from '../../http/zip';
import { readmeOf } from './readme';
import type { Snapshot } from './snapshot';
import { exportedTables, stampsTable, withCompanyId, type ExportedTable } from './tables';

const ROWS_A_STEP = 500;
// Excel opens about a million.
const ROWS_A_FILE = 500_000;

export async function* listFiles(
  context: Context,
  snapshot: Snapshot,
  store: FileStore,
): AsyncGenerator<ZipFile> {
  yield { name: 'README.txt', parts: [Buffer.from(BYTE_ORDER_MARK + readmeOf(context))] };
  for (const table of exportedTables) yield* tableFiles(snapshot, table);
  yield* photoFiles(snapshot, store);
  yield* eInvoiceFiles(snapshot);
}

/** Each file's parts must be read before the next file is asked for. */
export function* tableFiles(
  snapshot: Snapshot,
  table: ExportedTable,
  rowsAFile = ROWS_A_FILE,
): Generator<ZipFile> {
  const columns = snapshot.columnsOf(table);
  const steps = snapshot.readInSteps<unknown[]>(table, columns, Math.min(ROWS_A_STEP, rowsAFile));
  let step = steps.next();

  function* nextFile(): Generator<Buffer> {
    yield Buffer.from(BYTE_ORDER_MARK + csvLines([columns]));
    for (let rows = 0; !step.done && rows < rowsAFile; step = steps.next()) {
      rows += step.value.length;
      yield Buffer.from(csvLines(step.value));
    }
  }

  yield { name: `tables/${table.name}.csv`, parts: nextFile() };
  for (let number = 2; !step.done; number++) {
    yield { name: `tables/${table.name}-${number}.csv`, parts: nextFile() };
  }
}

async function* photoFiles(snapshot: Snapshot, store: FileStore): AsyncGenerator<ZipFile> {
  const table = withCompanyId('expense_photos');
  const photos = readRows<[string, string, string]>(snapshot, table, ['id', 'file', 'media_type']);
  for await (const [id, file, mediaType] of photos) {
    // One photo that the disk has lost must not keep the owner from all the rest.
    yield await store.read(file).then(
      (bytes) => ({ name: `photos/${id}.${mediaType.split('/')[1]}`, parts: [bytes] }),
      () => ({ name: `photos/${id}.missing`, parts: [] }),
    );
  }
}

async function* eInvoiceFiles(snapshot: Snapshot): AsyncGenerator<ZipFile> {
  const columns = ['uuid', 'xml', 'cleared_xml'];
  const stamps = readRows<[string, Buffer, Buffer | null]>(snapshot, stampsTable, columns);
  for await (const [uuid, xml, clearedXml] of stamps) {
    yield { name: `e-invoices/${uuid}.xml`, parts: [gunzipSync(clearedXml ?? xml)] };
  }
}

async function* readRows<Row>(
  snapshot: Snapshot,
  table: ExportedTable,
  columns: string[],
): AsyncGenerator<Row> {
  for (const rows of snapshot.readInSteps<Row>(table, columns, ROWS_A_STEP)) {
    yield* rows;
    // A step with none of the company's rows makes no file, and so no pause further up.
    await setImmediate();
  }
}
