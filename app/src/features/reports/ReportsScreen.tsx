import { monthSoFar } from '@mizan/domain/days';
import { quarterSoFar } from '@mizan/domain/periods';
import { canLockPeriods, canSeeWholeBooks } from '@mizan/domain/permissions';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Coins from 'lucide-react-native/icons/coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useProfile, useToday } from '../../data/profile';
import { useShareFile } from '../../data/useShareFile';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/Screen';
import { strings as lockStrings } from '../periodLock/strings';
import { agingTitles, strings } from './strings';

export function ReportsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const period = monthSoFar(useToday());
  return (
    <Screen>
      <RowGroup title={strings.salesAndProfit}>
        <ListRow
          glyph={Coins}
          title={strings.profit}
          onPress={() => navigate('Profit', { period })}
        />
        <ListRow
          glyph={ChartColumn}
          title={strings.salesByPeriod}
          onPress={() => navigate('SalesByPeriod', { period })}
        />
        <ListRow
          glyph={Package}
          title={strings.salesByProduct}
          onPress={() => navigate('SalesByProduct', { period })}
        />
        <ListRow
          glyph={Store}
          title={strings.salesByBranch}
          onPress={() => navigate('SalesByBranch', { period })}
        />
      </RowGroup>
      <RowGroup title={strings.debtsAndCash}>
        <ListRow
          glyph={Hourglass}
          title={agingTitles.customer}
          onPress={() => navigate('Aging', { kind: 'customer' })}
        />
        <ListRow
          glyph={Truck}
          title={agingTitles.supplier}
          onPress={() => navigate('Aging', { kind: 'supplier' })}
        />
        <ListRow
          glyph={ArrowDownUp}
          title={strings.cashFlow}
          onPress={() => navigate('CashFlow', { period })}
        />
      </RowGroup>
      <ForAccountant />
    </Screen>
  );
}

function ForAccountant(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user, company } = useProfile();
  const shareFile = useShareFile();
  const today = useToday();
  const period = monthSoFar(today);

  return (
    <>
      <RowGroup title={strings.forAccountant}>
        {company.vatRegistered && (
          <ListRow
            glyph={Percent}
            title={strings.vatReturn}
            onPress={() => navigate('VatReturn', { period: quarterSoFar(today) })}
          />
        )}
        <ListRow glyph={Boxes} title={strings.stockValue} onPress={() => navigate('StockValue')} />
        <ListRow
          glyph={BookOpen}
          title={strings.ledger}
          onPress={() => navigate('Ledger', { account: 'cash', period })}
        />
        {canSeeWholeBooks(user) && (
          <ListRow
            glyph={Scale}
            title={strings.trialBalance}
            onPress={() => navigate('TrialBalance', { period })}
          />
        )}
        {canSeeWholeBooks(user) && (
          <ListRow
            glyph={Landmark}
            title={strings.balanceSheet}
            onPress={() => navigate('BalanceSheet')}
          />
        )}
        {canLockPeriods(user) && (
          <ListRow glyph={Lock} title={lockStrings.title} onPress={() => navigate('PeriodLock')} />
        )}
      </RowGroup>
      {canSeeWholeBooks(user) && (
        <ActionButton
          look="secondary"
          label={strings.exportJournal}
          action={() => shareFile(`${strings.journal} ${today}.journal`, '/reports/journal')}
        />
      )}
    </>
  );
}
