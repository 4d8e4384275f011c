import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { LocalDatabase } from './localDatabase';
import { oneAtATime } from './oneAtATime';

/** The first part of every query key: where the query reads from. */
export const SERVER = 'server';
export const LOCAL = 'local';
/** The last part of a paged list's key. */
export const PAGES = 'pages';

/** Of lists, and as many again of single records and searches. */
const KEPT_ANSWERS = 100;
const RECORD_OR_SEARCH = /\/[0-9a-f-]{36}|"search":"[^"]/;

interface SavedAnswer {
  key: string;
  json: string;
  savedAt: number;
}

/** A query client that starts with the server's last answers, and saves each new one. */
export async function openQueryCache(
  database: LocalDatabase,
  signal: AbortSignal,
): Promise<QueryClient> {
  const client = new QueryClient({
    // The workspace says when answers are stale, and the sync loop does the retrying.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
    },
  });

  for (const { key, json, savedAt } of await database.all<SavedAnswer>(
    'select key, json, saved_at as savedAt from cached_queries',
  )) {
    client.setQueryData(JSON.parse(key), JSON.parse(json), { updatedAt: savedAt });
  }
  await client.invalidateQueries();

  const stopSaving = client.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (query.queryKey[0] !== SERVER) return;
    if (event.type === 'removed') {
      void database.run('delete from cached_queries where key = ?', [query.queryHash]);
    }
    if (event.type !== 'updated' || event.action.type !== 'success') return;

    void database.run('insert or replace into cached_queries values (?, ?, ?)', [
      query.queryHash,
      JSON.stringify(partToSave(client, query)),
      query.state.dataUpdatedAt,
    ]);
    forgetOldest(client, query);
  });
  signal.addEventListener('abort', stopSaving);
  return client;
}

/**
 * Makes a function that reloads what is on screen. It lets loads finish first: cut short at each
 * change, none would ever finish in a busy shop with a weak signal.
 */
export function createReloader(client: QueryClient): () => Promise<void> {
  const queryKey = [SERVER];
  return oneAtATime(async () => {
    const loading = client.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
    await client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    // These began before the change, and may have missed it.
    await client.invalidateQueries({ predicate: (query) => loading.includes(query) });
  });
}

// A reload asks again for every page that a list holds, so a list starts with one.
function partToSave(client: QueryClient, { queryKey, state }: Query): unknown {
  if (queryKey.at(-1) !== PAGES) return state.data;
  const list = client.getQueryData<InfiniteData<unknown>>(queryKey);
  return { pages: list?.pages.slice(0, 1), pageParams: list?.pageParams.slice(0, 1) };
}

// Counted apart, or a day's invoices would push out the dashboard and the lists.
function forgetOldest(client: QueryClient, newest: Query): void {
  const cache = client.getQueryCache();
  const isList = ({ queryHash }: Query): boolean => !RECORD_OR_SEARCH.test(queryHash);
  const oldest = cache
    .findAll({ queryKey: [SERVER], type: 'inactive' })
    .filter((query) => isList(query) === isList(newest))
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .slice(0, -KEPT_ANSWERS);
  for (const query of oldest) cache.remove(query);
}
