import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { DocumentList } from '../documents/DocumentList';
import { useDocuments } from '../documents/queries';
import { useDocumentFilters } from '../documents/useDocumentFilters';
import { strings } from './strings';

export function BillListScreen({ navigation, route }: ScreenProps<'Bills'>): ReactNode {
  const filters = useDocumentFilters(route.params);
  const initial = { partyId: route.params.partyId };
  const nextStep = {
    label: strings.newBill,
    glyph: Plus,
    onPress: () => navigation.navigate('BillEditor', { initial }),
  };
  useHeaderButton(nextStep);

  return (
    <DocumentList
      from={useDocuments('bill', filters.query)}
      filters={filters}
      searchLabel={strings.search}
      statuses={['received', 'partPaid', 'paid', 'draft', 'void']}
      empty={{ glyph: ShoppingCart, title: strings.empty, hint: strings.emptyHint, nextStep }}
    />
  );
}
