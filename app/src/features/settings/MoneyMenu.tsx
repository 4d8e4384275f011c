import { canMoveMoney, canSeeReports } from '@mizan/domain/permissions';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings as closingStrings } from '../drawerClosings/strings';
import { strings as expenseStrings } from '../expenses/strings';
import { strings as moveStrings } from '../moneyMoves/strings';
import { strings as reportStrings } from '../reports/strings';
import { wordsOfType } from '../vouchers/strings';
import { strings } from './strings';

export function MoneyMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  return (
    <RowGroup title={strings.money}>
      <ListRow
        glyph={ArrowDownToLine}
        title={wordsOfType.receipt.all}
        onPress={() => navigate('Vouchers', { type: 'receipt' })}
      />
      <ListRow
        glyph={ArrowUpFromLine}
        title={wordsOfType.payment.all}
        onPress={() => navigate('Vouchers', { type: 'payment' })}
      />
      <ListRow
        glyph={Wallet}
        title={expenseStrings.expenses}
        onPress={() => navigate('Expenses', {})}
      />
      <ListRow
        glyph={Calculator}
        title={closingStrings.closing}
        onPress={() => navigate('DrawerClosings')}
      />
      {canMoveMoney(user) && (
        <ListRow
          glyph={Landmark}
          title={moveStrings.moneyMoves}
          onPress={() => navigate('MoneyMoves')}
        />
      )}
      {canSeeReports(user) && (
        <ListRow
          glyph={ChartColumn}
          title={reportStrings.reports}
          onPress={() => navigate('Reports')}
        />
      )}
    </RowGroup>
  );
}
