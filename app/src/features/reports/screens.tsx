import { Stack } from '../../navigation/routes';
import { AgingScreen } from './AgingScreen';
import { BalanceSheetScreen } from './BalanceSheetScreen';
import { CashFlowScreen } from './CashFlowScreen';
import { FigureRecordsScreen } from './FigureRecordsScreen';
import { LedgerScreen } from './LedgerScreen';
import { PartyAgingScreen } from './PartyAgingScreen';
import { ProductSalesScreen } from './ProductSalesScreen';
import { ProfitScreen } from './ProfitScreen';
import { ReportsScreen } from './ReportsScreen';
import { SalesByBranchScreen } from './SalesByBranchScreen';
import { SalesByPeriodScreen } from './SalesByPeriodScreen';
import { SalesByProductScreen } from './SalesByProductScreen';
import { StockValueScreen } from './StockValueScreen';
import { agingTitles, figureNames, strings } from './strings';
import { TrialBalanceScreen } from './TrialBalanceScreen';
import { VatReturnScreen } from './VatReturnScreen';

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} options={{ title: strings.reports }} />
    <Stack.Screen name="Profit" component={ProfitScreen} options={{ title: strings.profit }} />
    <Stack.Screen
      name="SalesByPeriod"
      component={SalesByPeriodScreen}
      options={{ title: strings.salesByPeriod }}
    />
    <Stack.Screen
      name="SalesByProduct"
      component={SalesByProductScreen}
      options={{ title: strings.salesByProduct }}
    />
    <Stack.Screen
      name="ProductSales"
      component={ProductSalesScreen}
      options={({ route }) => ({ title: route.params.product.name })}
    />
    <Stack.Screen
      name="SalesByBranch"
      component={SalesByBranchScreen}
      options={{ title: strings.salesByBranch }}
    />
    <Stack.Screen
      name="FigureRecords"
      component={FigureRecordsScreen}
      options={({ route }) => ({ title: figureNames[route.params.figure] })}
    />
    <Stack.Screen
      name="Aging"
      component={AgingScreen}
      options={({ route }) => ({ title: agingTitles[route.params.kind] })}
    />
    <Stack.Screen
      name="PartyAging"
      component={PartyAgingScreen}
      options={({ route }) => ({ title: agingTitles[route.params.kind] })}
    />
    <Stack.Screen
      name="CashFlow"
      component={CashFlowScreen}
      options={{ title: strings.cashFlow }}
    />
    <Stack.Screen
      name="VatReturn"
      component={VatReturnScreen}
      options={{ title: strings.vatReturn }}
    />
    <Stack.Screen
      name="StockValue"
      component={StockValueScreen}
      options={{ title: strings.stockValue }}
    />
    <Stack.Screen
      name="TrialBalance"
      component={TrialBalanceScreen}
      options={{ title: strings.trialBalance }}
    />
    <Stack.Screen
      name="BalanceSheet"
      component={BalanceSheetScreen}
      options={{ title: strings.balanceSheet }}
    />
    <Stack.Screen name="Ledger" component={LedgerScreen} options={{ title: strings.ledger }} />
  </Stack.Group>
);
