import type { Refusal } from '@mizan/domain/refusals';
import { LOCAL } from './queryCache';
import { isDraft, type QueuedRecord } from './queuedRecords';
import type { Workspace } from './workspace';

// On a weak signal the customer should not wait for the request to time out.
const PATIENCE_MS = 4000;

/**
 * Saves a record to the outbox and, unless the phone is known to be offline, waits for the server.
 * Throws the server's refusal, for the form to show in place.
 */
export async function submit(
  workspace: Workspace,
  record: QueuedRecord,
  isOffline: boolean,
): Promise<void> {
  const { outbox, queryClient } = workspace;
  const earlier = await outbox.find(record.body.id);
  const key = await outbox.put(record);

  const isAtCounter = !earlier || isDraft(earlier);
  const refusal = await waitForAnswer(workspace, key, isAtCounter, isOffline ? 0 : PATIENCE_MS);
  // A new record that is refused on the spot lives on in its form, not in the queue.
  if (refusal && !earlier) await outbox.discard(record.body.id);

  await queryClient.invalidateQueries({ queryKey: [LOCAL] });
  if (refusal) throw refusal;
}

function waitForAnswer(
  { watchers, sync }: Workspace,
  key: string,
  isAtCounter: boolean,
  patience: number,
): Promise<Refusal | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => stopWaiting(), patience);

    function stopWaiting(refusal?: Refusal): void {
      clearTimeout(timer);
      if (watchers.get(key)?.tell === stopWaiting) watchers.delete(key);
      resolve(refusal);
    }

    watchers.set(key, { isAtCounter, tell: stopWaiting });
    void sync().then(() => stopWaiting());
  });
}
