import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function OrderLink({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        glyph={ShoppingBag}
        title={strings.websiteOrder}
        onPress={() => navigation.navigate('Order', { id })}
      />
    </RowGroup>
  );
}
