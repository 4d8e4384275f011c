import { setTimeout as pause } from 'node:timers/promises';

// With its commit, less than a sale takes, since a sale can wait for one batch.
const BATCH_MS = 2;
// Several short ones, since a single sale outlasts a pause and the next would wait for a batch.
const PAUSES = 3;

/**
 * Hands `work` the rows a few milliseconds' worth at a time, and lets other requests in between.
 * `work` must go through the whole of each batch.
 */
export async function inBatches<Row>(
  rows: Iterator<Row>,
  work: (batch: Iterable<Row>) => void,
): Promise<void> {
  let next = rows.next();

  function* batch(): Generator<Row> {
    const end = performance.now() + BATCH_MS;
    while (!next.done && performance.now() < end) {
      yield next.value;
      next = rows.next();
    }
  }

  while (!next.done) {
    work(batch());
    for (let taken = 0; taken < PAUSES; taken++) await pause(1);
  }
}
