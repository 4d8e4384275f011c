import Redo2 from 'lucide-react-native/icons/redo-2';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function TradeMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.trade}>
      <ListRow
        glyph={Users}
        title={strings.customers}
        onPress={() => navigate('Parties', { kind: 'customer' })}
      />
      <ListRow
        glyph={Redo2}
        title={strings.creditNotes}
        onPress={() => navigate('CreditNotes', {})}
      />
      <ListRow
        glyph={Truck}
        title={strings.suppliers}
        onPress={() => navigate('Parties', { kind: 'supplier' })}
      />
      <ListRow glyph={ShoppingCart} title={strings.bills} onPress={() => navigate('Bills', {})} />
      <ListRow
        glyph={Undo2}
        title={strings.supplierReturns}
        onPress={() => navigate('SupplierReturns', {})}
      />
    </RowGroup>
  );
}
