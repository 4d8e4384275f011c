import type { ReturnKind } from '@mizan/domain/api/returns';
import Redo2 from 'lucide-react-native/icons/redo-2';
import type { ReactNode } from 'react';
import { useAppNavigation, type DocumentFilters, type ScreenProps } from '../../navigation/routes';
import { DocumentList } from '../documents/DocumentList';
import { useDocuments } from '../documents/queries';
import { useDocumentFilters } from '../documents/useDocumentFilters';
import { wordsOf } from './strings';

const listOfOriginals = { creditNote: 'Invoices', supplierReturn: 'Bills' } as const;

export function CreditNoteListScreen({ route }: ScreenProps<'CreditNotes'>): ReactNode {
  return <ReturnList kind="creditNote" initial={route.params} />;
}

export function SupplierReturnListScreen({ route }: ScreenProps<'SupplierReturns'>): ReactNode {
  return <ReturnList kind="supplierReturn" initial={route.params} />;
}

function ReturnList({ kind, initial }: { kind: ReturnKind; initial: DocumentFilters }): ReactNode {
  const navigation = useAppNavigation();
  const filters = useDocumentFilters(initial);
  const words = wordsOf({ kind });
  const nextStep = {
    label: words.originals,
    onPress: () => navigation.navigate(listOfOriginals[kind], { partyId: initial.partyId }),
  };

  return (
    <DocumentList
      from={useDocuments(kind, filters.query)}
      filters={filters}
      searchLabel={words.search}
      empty={{ glyph: Redo2, title: words.empty, hint: words.emptyHint, nextStep }}
    />
  );
}
