import type { QueryParams } from './apiClient';
import { useDevice } from './phone';
import { useWorkspace } from './workspace';

/** Fetches a file from the server, and opens the share sheet with it under that name. */
export function useShareFile(): (name: string, path: string, query?: QueryParams) => Promise<void> {
  const { files } = useDevice();
  const { api } = useWorkspace();
  return async (name, path, query) => files.share({ name, ...(await api.download(path, query)) });
}
