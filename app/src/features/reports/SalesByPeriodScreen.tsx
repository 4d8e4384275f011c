import type { SalesByPeriod } from '@mizan/domain/api/reports';
import type { Step } from '@mizan/domain/periods';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Card, RowGroup } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import { EmptyState } from '../../ui/EmptyState';
import { useFormat, type DateStyle } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { ListRow } from '../../ui/lists/ListRow';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { noSales } from './parts/emptyStates';
import { ReportControls } from './parts/ReportControls';
import { usePeriod, useReport } from './queries';
import { stepTitles, strings } from './strings';

const rowDates: Record<Step, DateStyle> = { day: 'weekdayShortDate', month: 'month', year: 'year' };
const barDates: Record<Step, DateStyle> = { ...rowDates, day: 'shortDate' };

export function SalesByPeriodScreen({ route }: ScreenProps<'SalesByPeriod'>): ReactNode {
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const report = useReport<SalesByPeriod>('sales-by-period', query);
  return (
    <Screen
      controls={
        <ReportControls report="sales-by-period" title={strings.salesByPeriod} query={query}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ReportControls>
      }
    >
      <Loaded from={report}>{(data) => <Sales {...data} />}</Loaded>
    </Screen>
  );
}

function Sales({ sales, step, rows }: SalesByPeriod): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const newestFirst = rows.filter((row) => row.sales !== 0).reverse();
  const bars = rows.map((row) => ({
    label: format.day(row.from, barDates[step]),
    amount: row.sales,
  }));
  if (newestFirst.length === 0) return <EmptyState {...noSales} />;

  return (
    <>
      <Headline title={strings.salesBeforeVat} amount={sales} />
      {bars.length > 1 && (
        <Card>
          <BarChart title={stepTitles[step]} bars={bars} />
        </Card>
      )}
      <RowGroup>
        {newestFirst.map(({ sales: amount, ...period }) => (
          <ListRow
            key={period.from}
            title={format.day(period.from, rowDates[step])}
            amount={amount}
            onPress={() => navigate('FigureRecords', { figure: 'sales', period })}
          />
        ))}
      </RowGroup>
    </>
  );
}
