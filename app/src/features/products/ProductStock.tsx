import type { Product } from '@mizan/domain/api/products';
import { canAdjustStock } from '@mizan/domain/permissions';
import { isLowStock } from '@mizan/domain/stock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Boxes from 'lucide-react-native/icons/boxes';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useOwnBranches, useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenBranches } from '../branches/queries';
import { stockChip } from './stockChip';
import { strings } from './strings';

export function ProductStock({ product }: { product: Product }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { user } = useProfile();
  const branches = useOwnBranches();
  const canTransfer = useOpenBranches().length > 1;
  const isLowIn = (branchId: string): boolean =>
    product.stock.some((level) => level.branchId === branchId && isLowStock(product, level.qty));

  return (
    <>
      <RowGroup title={strings.stock}>
        {branches.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            details={[isLowIn(id) && strings.reachedReorderLevel]}
            chip={stockChip(product, id, format)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          glyph={Boxes}
          title={strings.history}
          onPress={() => navigate('StockHistory', { product })}
        />
        {canTransfer && (
          <ListRow
            glyph={ArrowLeftRight}
            title={strings.transfer}
            onPress={() => navigate('StockTransferEditor', { product })}
          />
        )}
        {canAdjustStock(user) && (
          <ListRow
            glyph={Diff}
            title={strings.adjustStock}
            onPress={() => navigate('StockAdjustment', { product })}
          />
        )}
      </RowGroup>
    </>
  );
}
