import type { Page } from '@mizan/domain/api/paging';
import type { ProductLine } from '@mizan/domain/api/reports';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { recordTitle } from '../../ui/recordTitle';
import { noSales } from './parts/emptyStates';
import { useOpenSource } from './parts/useOpenSource';
import { usePagedReport, usePeriod } from './queries';

/** The invoices and credit notes behind one product's row. */
export function ProductSalesScreen({ route }: ScreenProps<'ProductSales'>): ReactNode {
  const { product } = route.params;
  const format = useFormat();
  const openSource = useOpenSource();
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const lines = usePagedReport<ProductLine, Page<ProductLine>>('product-lines', {
    ...query,
    productId: product.id,
  });

  return (
    <List
      from={lines}
      controls={
        <ListControls>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ListControls>
      }
      empty={noSales}
      renderItem={(line) => (
        <ListRow
          title={recordTitle(line, format)}
          details={[`${format.quantity(line.qty)} ${product.unit}`, format.day(line.date)]}
          amount={line.sales}
          onPress={openSource(line.kind, line.id)}
        />
      )}
    />
  );
}
