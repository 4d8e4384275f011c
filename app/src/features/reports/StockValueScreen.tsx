import type { ProductValue, StockValue } from '@mizan/domain/api/reports';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { AsOfFilter } from './parts/AsOfFilter';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { Summary } from './parts/Summary';
import { useAsOf, usePagedReport } from './queries';
import { strings } from './strings';

export function StockValueScreen({ navigation }: ScreenProps<'StockValue'>): ReactNode {
  const format = useFormat();
  const { asOf, setAsOf, query } = useAsOf();
  const report = usePagedReport<ProductValue, StockValue>('stock-value', query);
  const { firstPage } = report;
  const [largest] = firstPage?.items ?? [];

  return (
    <List
      from={report}
      controls={
        <ReportControls report="stock-value" title={strings.stockValue} query={query}>
          <AsOfFilter value={asOf} onChange={setAsOf} />
          <BranchFilter />
        </ReportControls>
      }
      header={
        firstPage && (
          <Summary>
            <Headline title={strings.atAverageCost} amount={firstPage.value} />
          </Summary>
        )
      }
      empty={{ glyph: Boxes, title: strings.noStock, hint: strings.noStockHint }}
      renderItem={({ id, name, unit, qty, value }) => (
        <Line
          label={name}
          detail={`${format.quantity(qty)} ${unit}`}
          amount={value}
          share={{ whole: largest?.value ?? 0 }}
          onPress={() => navigation.navigate('Product', { id })}
        />
      )}
    />
  );
}
