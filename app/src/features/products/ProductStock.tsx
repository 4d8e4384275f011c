import type { Product } from '@mizan/domain/api/products';
import { canAdjustStock } from '@mizan/domain/permissions';
import { isLowStock } from '@mizan/domain/stock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Boxes from 'lucide-react-native/icons/boxes';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useOwnBranches, useProfile } from '../../data/profile';
import { stockOf } from '../../data/replica/products';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenBranches } from '../branches/queries';
import { shortageChip } from './stockChip';
import { strings } from './strings';

export function ProductStock({ product }: { product: Product }): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  const branches = useOwnBranches();
  const canTransfer = useOpenBranches().length > 1;

  return (
    <>
      <RowGroup title={strings.stock}>
        {branches.map(({ id, name }) => {
          const qty = stockOf(product, id);
          return (
            <ListRow
              key={id}
              title={name}
              quantity={qty === 0 ? undefined : { value: qty, unit: product.unit }}
              chip={shortageChip(qty, isLowStock(product, qty))}
            />
          );
        })}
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
