import {
  XLSX_MEDIA_TYPE,
  type ColumnMatching,
  type ImportList,
  type ImportPreview,
  type ImportProgress,
  type ImportResult,
} from '@mizan/domain/api/imports';
import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { useQuery } from '@tanstack/react-query';
import type { QueryParams } from '../../data/apiClient';
import { useDevice } from '../../data/phone';
import { useWorkspace } from '../../data/workspace';
import type { FileContent } from '../../device/Files';

export interface Upload {
  list: ImportList;
  branchId: string;
  file: FileContent;
  /** Set once the user has corrected the matching. */
  columns?: ColumnMatching;
}

export interface Review extends Upload {
  preview: ImportPreview;
}

// Android's file providers report a CSV under any of the last four.
const MEDIA_TYPES = [
  XLSX_MEDIA_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];
const PROGRESS_INTERVAL_MS = 500;

export function usePickFile(): () => Promise<FileContent | undefined> {
  const { files } = useDevice();
  return async () => {
    const picked = await files.pick(MEDIA_TYPES);
    if (!picked) return undefined;
    if (picked.size > limits.importBytes) throw new Refusal('fileTooLarge');
    const mediaType = picked.mediaType || 'application/octet-stream';
    return { name: picked.name, mediaType, bytes: await picked.read() };
  };
}

export function usePreview(): (upload: Upload) => Promise<Review> {
  const { api } = useWorkspace();
  return async (upload) => ({
    ...upload,
    preview: await api.upload(`/imports/${upload.list}/preview`, upload.file, queryOf(upload)),
  });
}

export function useImport(): (upload: Upload) => Promise<ImportResult> {
  const device = useDevice();
  const { api, refresh } = useWorkspace();
  return async (upload) => {
    const result = await api.upload<ImportResult>(
      `/imports/${upload.list}`,
      upload.file,
      queryOf(upload),
    );
    await refresh();
    device.signalSuccess();
    return result;
  };
}

export function useImportProgress(): ImportProgress | undefined {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['importProgress'],
    async queryFn({ client, queryKey }) {
      const progress = await api.get<ImportProgress>('/imports/progress');
      const last = client.getQueryData<ImportProgress>(queryKey);
      // The server falls idle while this phone is still pulling the new records.
      return progress.stage === 'idle' && last ? { ...last, written: last.rows } : progress;
    },
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
  }).data;
}

function queryOf({ branchId, columns = {} }: Upload): QueryParams {
  const pairs = Object.entries(columns).filter(([, column]) => column !== undefined);
  return { branchId, columns: pairs.map((pair) => pair.join(':')).join(',') };
}
