import { useQuery } from '@tanstack/react-query';
import { LOCAL } from './queryCache';
import type { Loading } from './reads';
import { useWorkspace, type Workspace } from './workspace';

/** Loads once for each visit and keeps nothing: for a photo, or the figures that a form starts from. */
export function useUncached<Data>(
  key: unknown[],
  load: (workspace: Workspace) => Promise<Data>,
): Loading<Data> {
  const workspace = useWorkspace();
  const { data, error } = useQuery({
    queryKey: [LOCAL, 'uncached', ...key],
    queryFn: () => load(workspace),
    // Each sync tries again, until there is an answer.
    enabled: (query) => query.state.data === undefined,
    gcTime: 0,
  });
  return { data, error };
}
