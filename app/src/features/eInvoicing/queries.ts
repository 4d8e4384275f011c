import type {
  Correction,
  EInvoiceQuery,
  EInvoiceSummary,
  EInvoicingStatus,
  PortalCode,
} from '@mizan/domain/api/eInvoicing';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useEInvoicingStatus(): Loading<EInvoicingStatus> {
  return useServerRecord('/e-invoicing');
}

export function useEInvoices(query: EInvoiceQuery): LoadingList<EInvoiceSummary> {
  return useServerList('/e-invoices', query);
}

export function useSendPortalCode(purpose: 'join' | 'renew'): (input: PortalCode) => Promise<void> {
  const send = useSend();
  return (input) => send('POST', `/e-invoicing/${purpose}`, input);
}

export function useSendAnew(id: string): (correction: Correction) => Promise<void> {
  const send = useSend();
  return (correction) => send('POST', `/e-invoices/${id}/correction`, correction);
}
