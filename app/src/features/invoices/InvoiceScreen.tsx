import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Loaded, NotLoaded } from '../../ui/Loaded';
import { useQueuedEntry } from '../outbox/queries';
import { InvoiceDetail } from './InvoiceDetail';
import { useInvoice } from './queries';
import { QueuedInvoice } from './QueuedInvoice';

/** Shows the phone's copy until the server has the invoice, and then the server's. */
export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactNode {
  const { id } = route.params;
  const { data: entry, error } = useQueuedEntry(id);
  if (entry === undefined) return <NotLoaded error={error} />;
  return entry?.kind === 'invoice' ? <QueuedInvoice entry={entry} /> : <PostedInvoice id={id} />;
}

function PostedInvoice({ id }: { id: string }): ReactNode {
  return <Loaded from={useInvoice(id)}>{(invoice) => <InvoiceDetail invoice={invoice} />}</Loaded>;
}
