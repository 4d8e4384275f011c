import { useQuery } from '@tanstack/react-query';
import { Unreachable } from './apiClient';
import type { Loading } from './reads';
import { useWorkspace, type Workspace } from './workspace';

const RETRY_MS = 3000;

/** Loads once for each visit and keeps nothing: for a photo, or the figures that a form starts from. */
export function useUncached<Data>(
  key: unknown[],
  load: (workspace: Workspace) => Promise<Data>,
): Loading<Data> {
  const workspace = useWorkspace();
  const { data, error } = useQuery({
    queryKey: ['uncached', ...key],
    queryFn: () => load(workspace),
    refetchInterval: (query) => query.state.error instanceof Unreachable && RETRY_MS,
    gcTime: 0,
  });
  return { data, error };
}
