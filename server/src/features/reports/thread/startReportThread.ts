import path from 'node:path';
import { Piscina } from 'piscina';
import type { LongRead, Outcome } from '../../../http/longReads';

/** Longer than a pause between two reports. Then the thread ends, and gives its memory back. */
const IDLE_MS = 5 * 60_000;

export function startReportThread(databaseFile: string): (read: LongRead) => Promise<Outcome> {
  const pool = new Piscina<LongRead, Outcome>({
    filename: path.join(__dirname, 'worker.ts'),
    name: 'readReport',
    execArgv: ['--require', require.resolve('tsx/cjs')],
    workerData: databaseFile,
    minThreads: 0,
    // A second one starts only while the first is busy, as it is for long with a whole journal.
    maxThreads: 2,
    idleTimeout: IDLE_MS,
    // A spooled file is closed by whoever sends it, which can be after its thread has ended.
    trackUnmanagedFds: false,
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  return (read) => pool.run(read);
}
