import type { ProductSales, SalesByProduct } from '@mizan/domain/api/reports';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { noSales } from './parts/emptyStates';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { Summary } from './parts/Summary';
import { usePagedReport, usePeriod } from './queries';
import { strings } from './strings';

export function SalesByProductScreen({
  navigation,
  route,
}: ScreenProps<'SalesByProduct'>): ReactNode {
  const format = useFormat();
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const report = usePagedReport<ProductSales, SalesByProduct>('sales-by-product', query);
  const { firstPage } = report;
  const [bestSeller] = firstPage?.items ?? [];

  return (
    <List
      from={report}
      controls={
        <ReportControls report="sales-by-product" title={strings.salesByProduct} query={query}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ReportControls>
      }
      header={
        firstPage && (
          <Summary>
            <Headline title={strings.salesBeforeVat} amount={firstPage.sales} />
          </Summary>
        )
      }
      empty={noSales}
      renderItem={({ id, name, unit, qty, sales, cost }) => (
        <Line
          label={name}
          detail={`${format.quantity(qty)} ${unit}، ${strings.profitOf(format.amount(sales - cost))}`}
          amount={sales}
          share={{ whole: bestSeller?.sales ?? 0 }}
          onPress={() =>
            navigation.navigate('ProductSales', { product: { id, name, unit }, period })
          }
        />
      )}
    />
  );
}
