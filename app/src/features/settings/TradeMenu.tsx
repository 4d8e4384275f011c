import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function TradeMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.trade}>
      <ListRow glyph={Package} title={strings.products} onPress={() => navigate('Products')} />
      <ListRow
        glyph={Users}
        title={strings.customers}
        onPress={() => navigate('Parties', { kind: 'customer' })}
      />
    </RowGroup>
  );
}
