import Redo2 from 'lucide-react-native/icons/redo-2';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings as billStrings } from '../bills/strings';
import { wordsOfKind } from '../parties/strings';
import { purchaseWords, saleWords } from '../returns/strings';
import { strings } from './strings';

export function TradeMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.trade}>
      <ListRow
        glyph={Users}
        title={wordsOfKind.customer.all}
        onPress={() => navigate('Parties', { kind: 'customer' })}
      />
      <ListRow glyph={Redo2} title={saleWords.all} onPress={() => navigate('CreditNotes', {})} />
      <ListRow
        glyph={Truck}
        title={wordsOfKind.supplier.all}
        onPress={() => navigate('Parties', { kind: 'supplier' })}
      />
      <ListRow
        glyph={ShoppingCart}
        title={billStrings.bills}
        onPress={() => navigate('Bills', {})}
      />
      <ListRow
        glyph={Undo2}
        title={purchaseWords.all}
        onPress={() => navigate('SupplierReturns', {})}
      />
    </RowGroup>
  );
}
