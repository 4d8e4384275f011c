import type { DocumentQuery, DocumentSummary } from '@mizan/domain/api/documents';
import type { Invoice } from '@mizan/domain/api/invoices';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useInvoices(query: DocumentQuery): LoadingList<DocumentSummary> {
  return useServerList('/invoices', query);
}

export function useInvoice(id: string): Loading<Invoice> {
  return useServerRecord(`/invoices/${id}`);
}

export function useDeleteDraft(id: string): () => Promise<unknown> {
  const send = useSend();
  return () => send('DELETE', `/invoices/${id}`);
}
