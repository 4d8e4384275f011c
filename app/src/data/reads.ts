import type { Page } from '@mizan/domain/api/paging';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { QueryParams } from './apiClient';
import { LOCAL, SERVER } from './queryCache';
import { useWorkspace, type LocalData } from './workspace';

export interface Loading<Data> {
  /** Undefined until there is an answer. An old answer stays while a reload fails. */
  data: Data | undefined;
  error: Error | null;
}

export interface LoadingList<Item> extends Loading<Item[]> {
  loadMore?: () => void;
}

export interface LoadingPages<Item, Answer> extends LoadingList<Item> {
  /** For answers that carry more than their items, such as a report's totals. */
  firstPage: Answer | undefined;
}

const LOCAL_PAGE_SIZE = 50;

// A screen that is covered by another asks the server for nothing until it shows again.

export function useServerRecord<Data>(path: string, query: QueryParams = {}): Loading<Data> {
  const { api } = useWorkspace();
  const { data, error } = useQuery({
    queryKey: [SERVER, path, query],
    queryFn: () => api.get<Data>(path, query),
    subscribed: useIsFocused(),
  });
  return { data, error };
}

/** Fetches ahead what `useServerRecord` will ask for, so that it is there with no signal. */
export function usePrefetchedRecord(path: string): void {
  const { api, queryClient } = useWorkspace();
  useEffect(() => {
    void queryClient.prefetchQuery({ queryKey: [SERVER, path, {}], queryFn: () => api.get(path) });
  }, [api, queryClient, path]);
}

export function useServerList<Item, Answer extends Page<Item> = Page<Item>>(
  path: string,
  query: QueryParams = {},
): LoadingPages<Item, Answer> {
  const { api } = useWorkspace();
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [SERVER, path, query, 'pages'],
    queryFn: ({ pageParam }) => api.get<Answer>(path, { ...query, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  return {
    data: items,
    firstPage: data?.pages[0],
    error,
    loadMore: hasNextPage ? loadMore : undefined,
  };
}

/** Reads the replica or the outbox, and again whenever either changes. */
export function useLocalRecord<Data>(
  key: unknown[],
  read: (local: LocalData) => Promise<Data>,
): Loading<Data> {
  const workspace = useWorkspace();
  const { data, error } = useQuery({
    queryKey: [LOCAL, ...key],
    queryFn: () => read(workspace),
    gcTime: 0,
  });
  return { data, error };
}

export function useLocalList<Item>(
  key: unknown[],
  read: (local: LocalData, limit: number) => Promise<Item[]>,
): LoadingList<Item> {
  const workspace = useWorkspace();
  const [limit, setLimit] = useState(LOCAL_PAGE_SIZE);
  const { data, error } = useQuery({
    queryKey: [LOCAL, ...key, limit],
    queryFn: () => read(workspace, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const loadMore = (): void => setLimit(limit + LOCAL_PAGE_SIZE);
  return { data, error, loadMore: data && data.length >= limit ? loadMore : undefined };
}
