import type { EntryOf, OthersQueue, OutboxEntry, OutboxState } from '../../data/outbox';
import { LOCAL } from '../../data/queryCache';
import type { QueuedKind } from '../../data/queuedRecords';
import { useLocalRecord, type Loading, type LoadingList } from '../../data/reads';
import { useWorkspace } from '../../data/workspace';

/** An entry as a row of a list. */
export interface QueuedItem {
  id: string;
  entry: OutboxEntry;
}

function useEntries(states: OutboxState[]): Loading<QueuedItem[]> {
  return useLocalRecord(['outbox', states], async ({ outbox }) => {
    const entries = await outbox.list(states);
    return entries.reverse().map((entry) => ({ id: entry.body.id, entry }));
  });
}

export function useQueue(): Loading<QueuedItem[]> {
  return useEntries(['waiting', 'sent', 'refused']);
}

/** Null once the server has the record. */
export function useQueuedEntry(recordId: string): Loading<OutboxEntry | null> {
  return useLocalRecord(
    ['outbox', recordId],
    async ({ outbox }) => (await outbox.find(recordId)) ?? null,
  );
}

/** A list from the server, headed by the records of its kind that are still on this phone. */
export function useQueuedFirst<Kind extends QueuedKind, Item extends { id: string }>(
  kind: Kind,
  list: LoadingList<Item>,
  belongs: (entry: EntryOf<Kind>) => boolean = () => true,
): LoadingList<Item | QueuedItem> {
  const isOfKind = (entry: OutboxEntry): entry is EntryOf<Kind> => entry.kind === kind;
  // If the signal drops just after a record is posted, the cached list does not have it yet.
  const isListed = ({ state, body }: OutboxEntry): boolean =>
    state === 'posted' && (list.data ?? []).some(({ id }) => id === body.id);
  const { data: entries = [] } = useEntries(['waiting', 'sent', 'refused', 'posted']);
  const queued = entries.filter(
    ({ entry }) => isOfKind(entry) && belongs(entry) && !isListed(entry),
  );
  if (queued.length === 0) return list;

  const queuedIds = new Set(queued.map(({ id }) => id));
  return {
    ...list,
    data: [...queued, ...(list.data ?? []).filter(({ id }) => !queuedIds.has(id))],
  };
}

export function useOthersQueues(): OthersQueue[] {
  return useLocalRecord(['othersQueues'], ({ outbox }) => outbox.listOthers()).data ?? [];
}

interface QueueActions {
  discard(recordId: string): Promise<void>;
  adopt(userId: string): Promise<void>;
}

export function useQueueActions(): QueueActions {
  const { outbox, queryClient, refresh } = useWorkspace();
  return {
    async discard(recordId) {
      await outbox.discard(recordId);
      void queryClient.invalidateQueries({ queryKey: [LOCAL] });
    },
    async adopt(userId) {
      await outbox.adopt(userId);
      await refresh();
    },
  };
}
