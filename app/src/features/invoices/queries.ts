import type { Invoice } from '@mizan/domain/api/invoices';
import { useServerRecord, type Loading } from '../../data/reads';

export function useInvoice(id: string): Loading<Invoice> {
  return useServerRecord(`/invoices/${id}`);
}
