import type { SalesByBranch } from '@mizan/domain/api/reports';
import type { Period } from '@mizan/domain/days';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { wholePercent } from '../../ui/percent';
import { Screen } from '../../ui/Screen';
import { noSales } from './parts/emptyStates';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { usePeriod, useReport } from './queries';
import { strings } from './strings';

export function SalesByBranchScreen({ route }: ScreenProps<'SalesByBranch'>): ReactNode {
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const report = useReport<SalesByBranch>('sales-by-branch', query);
  return (
    <Screen
      controls={
        <ReportControls report="sales-by-branch" title={strings.salesByBranch} query={query}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ReportControls>
      }
    >
      <Loaded from={report}>{(data) => <Branches {...data} period={period} />}</Loaded>
    </Screen>
  );
}

function Branches({ sales, rows, period }: SalesByBranch & { period?: Period }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  if (rows.length === 0) return <EmptyState {...noSales} />;

  return (
    <>
      <Headline title={strings.salesBeforeVat} amount={sales} />
      <RowGroup>
        {rows.map((row) => (
          <Line
            key={row.id}
            label={row.name}
            detail={
              sales > 0
                ? strings.shareOfSales(format.rate(wholePercent(row.sales, sales)))
                : undefined
            }
            amount={row.sales}
            share={{ whole: sales }}
            onPress={() => navigate('FigureRecords', { figure: 'sales', period, branchId: row.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
