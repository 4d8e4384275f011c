import type { ConnectionInput, WebsiteConnection } from '@mizan/domain/api/websiteConnections';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useConnections(): LoadingList<WebsiteConnection> {
  return useServerList('/website-connections');
}

export function useConnection(id: string): Loading<WebsiteConnection> {
  return useServerRecord(`/website-connections/${id}`);
}

export function useSaveConnection(
  id: string | undefined,
): (input: ConnectionInput) => Promise<WebsiteConnection> {
  const send = useSend();
  return ({ kind, ...details }) =>
    id
      ? send('PATCH', `/website-connections/${id}`, details)
      : send('POST', '/website-connections', { ...details, kind });
}

export function useReplaceSecret(id: string): () => Promise<WebsiteConnection> {
  const send = useSend();
  return () => send('POST', `/website-connections/${id}/secret`);
}

export function useRemoveConnection(id: string): () => Promise<unknown> {
  const send = useSend();
  return () => send('DELETE', `/website-connections/${id}`);
}
