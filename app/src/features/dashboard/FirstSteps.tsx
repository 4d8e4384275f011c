import type { Dashboard } from '@mizan/domain/api/dashboard';
import { canEditProducts, canImport } from '@mizan/domain/permissions';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function FirstSteps({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useAppNavigation();
  const { user } = useProfile();
  if (dashboard.hasInvoices) return null;

  return (
    <RowGroup title={strings.firstSteps}>
      {!dashboard.hasProducts && canEditProducts(user) && (
        <ListRow
          glyph={Package}
          title={strings.addProduct}
          details={[strings.addProductHint]}
          onPress={() => navigation.navigate('ProductEditor', {})}
        />
      )}
      {!dashboard.hasProducts && canImport(user) && (
        <ListRow
          glyph={FileSpreadsheet}
          title={strings.importProducts}
          details={[strings.importProductsHint]}
          onPress={() => navigation.navigate('Import')}
        />
      )}
      {!dashboard.hasCustomers && (
        <ListRow
          glyph={UserPlus}
          title={strings.addCustomer}
          details={[strings.addCustomerHint]}
          onPress={() => navigation.navigate('PartyEditor', { kind: 'customer' })}
        />
      )}
      <ListRow
        glyph={ReceiptText}
        title={strings.issueInvoice}
        details={[strings.issueInvoiceHint]}
        onPress={() => navigation.navigate('InvoiceEditor', {})}
      />
    </RowGroup>
  );
}
