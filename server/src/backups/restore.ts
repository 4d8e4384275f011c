import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { checkBooks } from '../books/checkBooks';
import { databaseIn, filesIn, lockFolder } from '../dataDir';
import { openDatabase, type Database } from '../db/database';
import { newId } from '../db/ids';
import { companies } from '../db/schema/companies';
import { retireAllEInvoicingUnits } from '../features/eInvoicing/units';
import { flushFolder } from '../fileStore';
import { OperatorError } from '../operatorError';
import { timeInName } from './backupFolder';
import { copyPhotos } from './copyPhotos';
import {
  listNextNumbers,
  readCounters,
  readToldNumber,
  skipTo,
  type NextNumber,
} from './lastNumbers';
import { withScratchFolder } from './withScratchFolder';

export interface RestoreOrder {
  dataDir: string;
  backup: string;
  now: Date;
  /** Such as `invoice=1042`. */
  lastNumbers?: string[];
  despiteProblems?: boolean;
}

export interface Restored {
  problems: string[];
  nextNumbers: NextNumber[];
  /** The folder that now holds the replaced database, if there was one. */
  replacedIn: string | undefined;
}

/** The backup is prepared and checked aside, and takes the database's place only at the end. */
export async function restore(order: RestoreOrder): Promise<Restored> {
  const { dataDir, backup, now, despiteProblems } = order;
  const unlock = lockFolder(dataDir, `A server is running on ${dataDir}. Stop it first.`, 0);

  return withScratchFolder(dataDir, async (scratch) => {
    const copy = databaseIn(scratch);
    await unpack(backup, copy);
    const { problems, ...numbers } = prepareBooks(copy, order);
    const lostPhotos = await copyPhotos(copy, filesIn(path.dirname(backup)), filesIn(dataDir));
    problems.push(...lostPhotos.map((name) => `The photo ${name} is missing or damaged.`));
    if (problems.length > 0 && !despiteProblems) {
      throw new OperatorError(
        [...problems, 'To restore it anyway, add --despite-problems.'].join('\n'),
      );
    }

    const replacedIn = await setDatabaseAside(dataDir, now);
    await rename(copy, databaseIn(dataDir));
    await flushFolder(dataDir);
    return { problems, ...numbers, replacedIn };
  }).finally(unlock);
}

async function unpack(backup: string, to: string): Promise<void> {
  try {
    await pipeline(
      createReadStream(backup),
      createGunzip(),
      createWriteStream(to, { mode: 0o600, flush: true }),
    );
  } catch (error) {
    throw new OperatorError(`${backup} could not be unpacked. ${String(error)}`);
  }
}

function prepareBooks(copy: string, order: RestoreOrder): Omit<Restored, 'replacedIn'> {
  const { dataDir, now, lastNumbers = [] } = order;
  const db = openDatabase(copy);
  try {
    const replaced = readCounters(databaseIn(dataDir));
    const told = lastNumbers.map((each) => readToldNumber(db, each));
    for (const counter of [...replaced, ...told]) skipTo(db, counter, now);

    // Phones hold records and cursors that these books never had, so they must start over.
    db.update(companies).set({ replicaEpoch: newId() }).run();
    retireAllEInvoicingUnits(db);
    return { problems: findProblems(db), nextNumbers: listNextNumbers(db) };
  } finally {
    db.$client.close();
  }
}

function findProblems(db: Database): string[] {
  const damage = db.$client.prepare<[], string>('pragma quick_check').pluck().all();
  return [
    ...damage.filter((line) => line !== 'ok'),
    ...checkBooks(db).map(
      ({ promise, example }) => `The books fail "${promise}": ${JSON.stringify(example)}`,
    ),
  ];
}

async function setDatabaseAside(dataDir: string, now: Date): Promise<string | undefined> {
  // A write-ahead log that stayed behind would be played into the restored database.
  const endings = ['', '-wal', '-shm'].filter((ending) => existsSync(databaseIn(dataDir) + ending));
  if (endings.length === 0) return undefined;

  const folder = path.resolve(dataDir, `replaced-${timeInName(now)}`);
  await mkdir(folder, { mode: 0o700 });
  for (const ending of endings) {
    await rename(databaseIn(dataDir) + ending, databaseIn(folder) + ending);
  }
  return folder;
}
