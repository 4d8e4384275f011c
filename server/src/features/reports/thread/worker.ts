import { dirname } from 'node:path';
import { workerData } from 'piscina';
import { createContext } from '../../../context';
import { openForReading } from '../../../db/database';
import { toOutcome, type LongRead, type Outcome } from '../../../http/longReads';
import { reportRoutes } from '../routes';

const db = openForReading(workerData);
// Files wait there, since a temporary folder can be in memory.
const dataDir = dirname(workerData);

/** In one transaction, so that a sale made meanwhile is in all of a report's figures or in none. */
export function readReport({ path, userId, now, query, id }: LongRead): Outcome {
  const route = reportRoutes.find((each) => each.path === path);
  if (!route) throw new Error(`${path} is not a report`);
  const read = (): object => route.run(createContext({ db, clock: () => now }, userId), query, id);
  return db.transaction(() => toOutcome(read, dataDir));
}
