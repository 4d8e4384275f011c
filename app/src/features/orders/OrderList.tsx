import { orderStatuses, type OrderStatus, type OrderSummary } from '@mizan/domain/api/orders';
import { useAtomValue } from 'jotai';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useAppNavigation } from '../../navigation/routes';
import { leftToRight } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { common } from '../../ui/strings';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { useConnectStep } from '../websiteConnections/useConnectStep';
import { useOrders } from './queries';
import { statusChips, strings } from './strings';

const statusOptions = orderStatuses.map((value) => ({ value, label: statusChips[value].label }));

const LONGEST_REFERENCE = 16;

export function OrderList(): ReactNode {
  const branchId = useAtomValue(branchFilterAtom);
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const search = useDebouncedSearch(typed);
  const nextStep = useConnectStep();

  return (
    <List
      from={useOrders({ status, branchId, search })}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <Filter
            title={common.status}
            allLabel={strings.anyStatus}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
          <BranchFilter />
        </ListControls>
      }
      isFiltered={Boolean(search ?? status ?? branchId)}
      empty={{ glyph: ShoppingBag, title: strings.empty, hint: strings.emptyHint, nextStep }}
      renderItem={(order) => <OrderRow order={order} />}
    />
  );
}

function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useAppNavigation();
  const recentMoment = useRecentMoment();
  return (
    <ListRow
      title={order.customerName}
      details={[leftToRight(shortened(order.externalRef)), recentMoment(order.receivedAt)]}
      amount={order.total}
      chip={statusChips[order.status]}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
}

/** Keeps the end, where one site's references differ. */
function shortened(reference: string): string {
  return reference.length > LONGEST_REFERENCE
    ? `…${reference.slice(-LONGEST_REFERENCE / 2)}`
    : reference;
}
