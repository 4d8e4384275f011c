import type { Refusal } from '@mizan/domain/refusals';
import { LOCAL, SERVER } from './queryCache';
import type { QueuedRecord } from './queuedRecords';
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
  const wasQueued = (await outbox.find(record.body.id)) !== undefined;
  const key = await outbox.put(record);

  const refusal = await waitForAnswer(workspace, key, isOffline ? 0 : PATIENCE_MS);
  // A new record that is refused on the spot lives on in its form, not in the queue.
  if (refusal && !wasQueued) await outbox.discard(record.body.id);

  await queryClient.invalidateQueries({ queryKey: [LOCAL] });
  if (refusal) throw refusal;
  void queryClient.invalidateQueries({ queryKey: [SERVER] });
}

function waitForAnswer(
  { watchers, sync }: Workspace,
  key: string,
  patience: number,
): Promise<Refusal | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => stopWaiting(), patience);

    function stopWaiting(refusal?: Refusal): void {
      clearTimeout(timer);
      if (watchers.get(key) === stopWaiting) watchers.delete(key);
      resolve(refusal);
    }

    watchers.set(key, stopWaiting);
    void sync().then(() => stopWaiting());
  });
}
