import { makeFolder, partsOnDisk } from '@mizan/tests/folders';
import { openDatabase } from './database';

// Drizzle cannot say WITHOUT ROWID, so it is added to the generated migration by hand.
test('every table of kept totals is stored in the order of its key', () => {
  const { $client } = openDatabase(':memory:');

  const totals = $client.pragma('table_list').filter(({ name }) => /_(totals|months)$/.test(name));

  expect(totals.length).toBeGreaterThan(0);
  expect(totals.filter((table) => !table.wr)).toEqual([]);
});

// Killing the server cannot show this, since the system still writes what it has cached.
test('a commit waits for the disk', () => {
  const FULL = 2;

  const { $client } = partsOnDisk(makeFolder()).db;

  expect($client.pragma('synchronous', { simple: true })).toBe(FULL);
});
