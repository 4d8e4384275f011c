import type { OthersQueue, OutboxEntry, OutboxState } from '../../data/outbox';
import { useProfile } from '../../data/profile';
import { LOCAL } from '../../data/queryCache';
import { useLocalRecord, type Loading, type LoadingList } from '../../data/reads';
import { useWorkspace } from '../../data/workspace';
import { passesFilters, type ListedKind, type ListFilters } from './queuedFilters';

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

/** A list from the server, headed by the records on this phone that pass the same filters. */
export function useQueuedFirst<Item extends { id: string }>(
  kinds: ListedKind[],
  filters: ListFilters,
  list: LoadingList<Item>,
): LoadingList<Item | QueuedItem> {
  const { timeZone } = useProfile().company;
  const belongs = (entry: OutboxEntry): boolean =>
    entry.kind !== 'party' && kinds.includes(entry.kind) && passesFilters(entry, filters, timeZone);
  // If the signal drops just after a record is posted, the cached list does not have it yet.
  const isListed = ({ state, body }: OutboxEntry): boolean =>
    state === 'posted' && (list.data ?? []).some(({ id }) => id === body.id);
  const { data: entries = [] } = useEntries(['waiting', 'sent', 'refused', 'posted']);
  const queued = entries.filter(({ entry }) => belongs(entry) && !isListed(entry));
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
