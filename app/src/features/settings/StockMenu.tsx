import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenBranches } from '../branches/queries';
import { strings as productStrings } from '../products/strings';
import { strings as stockStrings } from '../stock/strings';
import { strings as countStrings } from '../stockCounts/strings';
import { strings } from './strings';

export function StockMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const canTransfer = useOpenBranches().length > 1;
  return (
    <RowGroup title={strings.stock}>
      <ListRow
        glyph={Package}
        title={productStrings.products}
        onPress={() => navigate('Products')}
      />
      <ListRow
        glyph={PackageMinus}
        title={stockStrings.lowStock}
        onPress={() => navigate('LowStock')}
      />
      <ListRow
        glyph={ClipboardList}
        title={countStrings.counts}
        onPress={() => navigate('StockCounts')}
      />
      {canTransfer && (
        <ListRow
          glyph={ArrowLeftRight}
          title={stockStrings.transfers}
          onPress={() => navigate('StockTransfers')}
        />
      )}
    </RowGroup>
  );
}
