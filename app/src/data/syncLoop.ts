const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Makes a function that asks for a sync and answers whether it got through. Syncs run one at a
 * time, and a failed one is tried again, ever more slowly, until the signal ends.
 */
export function createSyncLoop(
  syncOnce: () => Promise<void>,
  signal: AbortSignal,
): () => Promise<boolean> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY_MS;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function attempt(): Promise<boolean> {
    next = undefined;
    clearTimeout(retryTimer);
    if (signal.aborted) return false;
    try {
      await syncOnce();
      retryDelay = FIRST_RETRY_MS;
      return true;
    } catch {
      if (!signal.aborted) retryTimer = setTimeout(sync, retryDelay);
      retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
      return false;
    }
  }

  // A running sync may be past the caller's change, so callers share the one that follows it.
  function sync(): Promise<boolean> {
    next ??= running.then(attempt);
    running = next;
    return next;
  }

  return sync;
}
