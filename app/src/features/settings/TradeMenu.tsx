import { canImport } from '@mizan/domain/permissions';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function TradeMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  return (
    <RowGroup title={strings.trade}>
      <ListRow glyph={Package} title={strings.products} onPress={() => navigate('Products')} />
      <ListRow
        glyph={Users}
        title={strings.customers}
        onPress={() => navigate('Parties', { kind: 'customer' })}
      />
      <ListRow
        glyph={Truck}
        title={strings.suppliers}
        onPress={() => navigate('Parties', { kind: 'supplier' })}
      />
      <ListRow glyph={ShoppingCart} title={strings.bills} onPress={() => navigate('Bills', {})} />
      <ListRow
        glyph={Redo2}
        title={strings.creditNotes}
        onPress={() => navigate('CreditNotes', {})}
      />
      <ListRow
        glyph={PackageMinus}
        title={strings.supplierReturns}
        onPress={() => navigate('SupplierReturns', {})}
      />
      {canImport(user) && (
        <ListRow
          glyph={FileSpreadsheet}
          title={strings.imports}
          onPress={() => navigate('Import')}
        />
      )}
    </RowGroup>
  );
}
