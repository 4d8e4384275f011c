import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useAppNavigation, type DocumentFilters, type ScreenProps } from '../../navigation/routes';
import { DocumentList } from '../documents/DocumentList';
import { useDocuments } from '../documents/queries';
import { useDocumentFilters } from '../documents/useDocumentFilters';
import { useQueuedFirst } from '../outbox/queries';
import { strings } from './strings';

export function SalesTab(): ReactNode {
  return <InvoiceList initial={{}} />;
}

export function InvoiceListScreen({ route }: ScreenProps<'Invoices'>): ReactNode {
  return <InvoiceList initial={route.params} />;
}

function InvoiceList({ initial }: { initial: DocumentFilters }): ReactNode {
  const navigation = useAppNavigation();
  const filters = useDocumentFilters(initial);
  const nextStep = {
    label: strings.newInvoice,
    glyph: Plus,
    onPress: () => navigation.navigate('InvoiceEditor', { initial: { partyId: initial.partyId } }),
  };

  return (
    <DocumentList
      from={useQueuedFirst(['invoice'], filters.query, useDocuments('invoice', filters.query))}
      filters={filters}
      searchLabel={strings.search}
      statuses={['issued', 'partPaid', 'paid', 'draft', 'held', 'void']}
      empty={{ glyph: ReceiptText, title: strings.empty, hint: strings.emptyHint, nextStep }}
    />
  );
}
