import { QueryClient } from '@tanstack/react-query';
import type { LocalDatabase } from './localDatabase';

/** The first part of every query key: where the query reads from. */
export const SERVER = 'server';
export const LOCAL = 'local';

const KEPT_QUERIES = 200;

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

  await database.run(
    `delete from cached_queries
     where key not in (select key from cached_queries order by saved_at desc limit ?)`,
    [KEPT_QUERIES],
  );
  for (const { key, json } of await database.all<{ key: string; json: string }>(
    'select key, json from cached_queries',
  )) {
    client.setQueryData(JSON.parse(key), JSON.parse(json));
  }
  await client.invalidateQueries();

  const stopSaving = client.getQueryCache().subscribe((event) => {
    const { queryKey, queryHash, state } = event.query;
    if (event.type !== 'updated' || event.action.type !== 'success' || queryKey[0] !== SERVER)
      return;
    void database.run('insert or replace into cached_queries values (?, ?, ?)', [
      queryHash,
      JSON.stringify(state.data),
      state.dataUpdatedAt,
    ]);
  });
  signal.addEventListener('abort', stopSaving);
  return client;
}
