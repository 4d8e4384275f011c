import type { Profile } from '@mizan/domain/api/auth';
import type { Changes } from '@mizan/domain/api/changes';
import { toSearchText } from '@mizan/domain/arabicText';
import { partySearchText } from '@mizan/domain/partySearch';
import type { SqlDriver } from '../../device/Device';
import { readRecords, type LocalDatabase } from '../localDatabase';

const RECORD_TABLES = ['products', 'parties', 'open_items'];

// A sync resends before it pulls, so an entry can reach a restored server ahead of what it needs.
const REQUEUE_SENT_TOO_SOON = `
  update outbox set state = 'waiting', refusal = null
  where refusal = 'notFound' and exists (
    select 1 from json_each(outbox.depends_on) cross join outbox as needed on needed.record_id = value
    where needed.state = 'posted')`;

export async function readCursor(database: LocalDatabase): Promise<string | undefined> {
  const [state] = await database.all<{ cursor: string | null }>('select cursor from replica_state');
  return state?.cursor ?? undefined;
}

export async function readProfile(database: LocalDatabase): Promise<Profile | null> {
  const [profile] = await readRecords<Profile>(
    database,
    'select profile as json from replica_state',
  );
  return profile ?? null;
}

/** Forgets all that came from the server. The outbox loses nothing. */
export function resetReplica(database: LocalDatabase, profile: Profile | null): Promise<void> {
  return database.transaction(async (driver) => {
    await forgetRecords(driver);
    await saveState(driver, null, profile);
  });
}

/** Applies the pages of a pull together, or not at all. */
export function applyChanges(database: LocalDatabase, pages: Changes[]): Promise<void> {
  return database.transaction(async (driver) => {
    for (const page of pages) {
      if (page.reset) await forgetRecords(driver);
      await putRecords(driver, page);
      await saveState(driver, page.cursor, page.profile);
    }
    // In the same transaction, so that a sale is never subtracted from stock that already shows it.
    await driver.execAsync(`
      delete from outbox where state = 'posted';
      update outbox set may_be_in_replica = true where state = 'sent'`);
  });
}

async function putRecords(driver: SqlDriver, changes: Changes): Promise<void> {
  const { products, parties, openItems, removedIds } = changes;
  await putRows(
    driver,
    'products',
    products.map((each) => [
      each.id,
      each.name,
      toSearchText(each.name, each.sku, each.barcode),
      each,
    ]),
  );
  await putRows(
    driver,
    'parties',
    parties.map((each) => [each.id, each.name, partySearchText(each), each]),
  );
  await putRows(
    driver,
    'open_items',
    openItems.map((each) => [each.id, each.partyId, each]),
  );
  for (const table of RECORD_TABLES) {
    await driver.runAsync(`delete from ${table} where id in (select value from json_each(?))`, [
      JSON.stringify(removedIds),
    ]);
  }
}

// One statement for all the rows, since each call crosses to the native side.
async function putRows(driver: SqlDriver, table: string, rows: unknown[][]): Promise<void> {
  const columns = rows[0]?.map((_value, index) => `value ->> ${index}`);
  if (!columns) return;
  await driver.runAsync(
    `insert or replace into ${table} select ${columns.join(', ')} from json_each(?)`,
    [JSON.stringify(rows)],
  );
}

async function forgetRecords(driver: SqlDriver): Promise<void> {
  for (const table of [...RECORD_TABLES, 'cached_queries']) {
    await driver.execAsync(`delete from ${table}`);
  }
  await driver.execAsync(REQUEUE_SENT_TOO_SOON);
  // A restored server may have lost these, and one that has them ignores the repeat.
  await driver.execAsync(`update outbox set state = 'sent' where state = 'posted'`);
}

async function saveState(
  driver: SqlDriver,
  cursor: string | null,
  profile: Profile | null,
): Promise<void> {
  await driver.runAsync(
    'insert or replace into replica_state (rowid, cursor, profile) values (1, ?, ?)',
    [cursor, JSON.stringify(profile)],
  );
}
