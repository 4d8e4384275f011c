import { deflateRawSync, inflateRawSync } from 'node:zlib';

/**
 * Rows on their way between processes, as compressed pages of JSON. Sent as objects, 50,000 rows
 * would all be rebuilt on arrival while the server stood still, and fill its heap until the end.
 */
export type Packed = Uint8Array[];

const PAGE_ROWS = 50;

export function pack(rows: Iterable<object>): Packed {
  const pages: Packed = [];
  const page: object[] = [];
  for (const row of rows) {
    page.push(row);
    if (page.length === PAGE_ROWS) pages.push(packPage(page.splice(0)));
  }
  return [...pages, packPage(page)];
}

// Copied, since zlib answers with a slice of a much larger buffer.
function packPage(rows: object[]): Uint8Array {
  return new Uint8Array(deflateRawSync(JSON.stringify(rows)));
}

export function* unpack<Row>(pages: Packed): Generator<Row> {
  for (const page of pages) yield* JSON.parse(inflateRawSync(page).toString());
}
