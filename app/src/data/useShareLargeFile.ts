import type { FileContent } from '../device/Files';
import { useDevice } from './phone';
import { useWorkspace } from './workspace';

interface LargeFile extends Omit<FileContent, 'bytes'> {
  path: string;
  onProgress(bytesSoFar: number): void;
}

/** As `useShareFile`, for a file that may not fit in memory: it goes to disk as it arrives. */
export function useShareLargeFile(): (file: LargeFile) => Promise<void> {
  const { files } = useDevice();
  const { api } = useWorkspace();

  return async ({ name, mediaType, path, onProgress }) => {
    const file = files.begin(name, mediaType);
    let size = 0;
    await api.downloadInParts(path, (bytes) => {
      file.append(bytes);
      size += bytes.length;
      onProgress(size);
    });
    await file.share();
  };
}
