import type { Profit } from '@mizan/domain/api/reports';
import { accountNames, bookWords } from '@mizan/domain/bookWords';
import type { Period } from '@mizan/domain/days';
import { negate } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { wholePercent } from '../../ui/percent';
import { Screen } from '../../ui/Screen';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { usePeriod, useReport } from './queries';
import { strings } from './strings';

interface Props {
  report: Profit;
  period: Period | undefined;
}

export function ProfitScreen({ route }: ScreenProps<'Profit'>): ReactNode {
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const loading = useReport<Profit>('profit', query);
  return (
    <Screen
      controls={
        <ReportControls report="profit" title={strings.profit} query={query}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ReportControls>
      }
    >
      <Loaded from={loading}>
        {(report) => (
          <>
            <Result report={report} period={period} />
            <ExpenseGroups report={report} period={period} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Result({ report, period }: Props): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { sales, returns, costOfGoods, grossProfit, expenses, profit } = report;
  const margin =
    profit > 0 && sales > 0 && strings.margin(format.rate(wholePercent(profit, sales)));

  return (
    <>
      <Headline
        title={profit < 0 ? strings.loss : bookWords.profit}
        amount={Math.abs(profit)}
        chip={margin ? { label: margin, tone: 'accent' } : undefined}
      />
      <RowGroup>
        <Line
          label={bookWords.sales}
          amount={sales + returns}
          onPress={() => navigate('Ledger', { account: 'sales', source: 'invoice', period })}
        />
        {returns !== 0 && (
          <Line
            label={bookWords.returns}
            amount={negate(returns)}
            onPress={() => navigate('Ledger', { account: 'sales', source: 'creditNote', period })}
          />
        )}
        {returns !== 0 && <Line label={bookWords.netSales} amount={sales} isTotal />}
        <Line
          label={accountNames.costOfGoods}
          amount={negate(costOfGoods)}
          onPress={() => navigate('Ledger', { account: 'costOfGoods', period })}
        />
        <Line label={bookWords.grossProfit} amount={grossProfit} isTotal />
        <Line
          label={accountNames.expenses}
          amount={negate(expenses)}
          onPress={() => navigate('FigureRecords', { figure: 'expenses', period })}
        />
        <Line label={profit < 0 ? strings.loss : bookWords.profit} amount={profit} isTotal />
      </RowGroup>
    </>
  );
}

function ExpenseGroups({ report, period }: Props): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.expensesByCategory}>
      {report.expenseGroups.map(({ source, name, amount }) => (
        <Line
          key={source + name}
          label={name}
          amount={amount}
          share={{ whole: report.expenses }}
          onPress={() =>
            source === 'expense'
              ? navigate('Expenses', { period, search: name })
              : navigate('Ledger', { account: 'expenses', source, period })
          }
        />
      ))}
    </RowGroup>
  );
}
