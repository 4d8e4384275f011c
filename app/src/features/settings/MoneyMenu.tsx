import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function MoneyMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.money}>
      <ListRow
        glyph={ArrowDownToLine}
        title={strings.receipts}
        onPress={() => navigate('Vouchers', { type: 'receipt' })}
      />
      <ListRow
        glyph={ArrowUpFromLine}
        title={strings.payments}
        onPress={() => navigate('Vouchers', { type: 'payment' })}
      />
      <ListRow glyph={Wallet} title={strings.expenses} onPress={() => navigate('Expenses', {})} />
    </RowGroup>
  );
}
