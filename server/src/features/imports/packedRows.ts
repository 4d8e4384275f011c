/**
 * Rows on their way between threads, as pages of JSON. Sent as objects, 50,000 rows would all be
 * rebuilt on arrival while the server stood still.
 */
export type Packed = string[];

const PAGE_ROWS = 250;

export function pack(rows: Iterable<object>): Packed {
  const pages: Packed = [];
  const page: object[] = [];
  for (const row of rows) {
    page.push(row);
    if (page.length === PAGE_ROWS) pages.push(JSON.stringify(page.splice(0)));
  }
  return [...pages, JSON.stringify(page)];
}

export function* unpack<Row>(pages: Packed): Generator<Row> {
  for (const page of pages) yield* JSON.parse(page);
}
