import { oneAtATime } from './oneAtATime';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Makes a function that asks for a sync and answers whether it got through. Syncs run one at a
 * time, and a failed one is tried again, ever more slowly, until the signal ends.
 */
export function createSyncLoop(
  trySync: () => Promise<boolean>,
  signal: AbortSignal,
): () => Promise<boolean> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY_MS;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  const sync: () => Promise<boolean> = oneAtATime(async () => {
    clearTimeout(retryTimer);
    if (signal.aborted) return false;
    if (await trySync()) {
      retryDelay = FIRST_RETRY_MS;
      return true;
    }
    if (!signal.aborted) retryTimer = setTimeout(sync, retryDelay);
    retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
    return false;
  });
  return sync;
}
