import type { Order } from '@mizan/domain/api/orders';
import { sumOf } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useBranchName, useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { leftToRight, useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { Sender } from '../senders/Sender';
import { OrderActions } from './OrderActions';
import { OrderLines } from './OrderLines';
import { useOrder } from './queries';
import { statusChips, strings } from './strings';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  return (
    <Loaded from={useOrder(route.params.id)}>{(order) => <OrderDetail order={order} />}</Loaded>
  );
}

function OrderDetail({ order }: { order: Order }): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { vatRegistered } = useProfile().company;
  const discount = sumOf(order.lines, (line) => line.discount);
  const prices = order.pricesIncludeVat ? strings.withVat : strings.withoutVat;

  return (
    <Screen>
      <Headline
        title={strings.numbered(leftToRight(order.externalRef))}
        amount={order.total}
        chip={statusChips[order.status]}
      />
      <OrderActions order={order} />
      <Sender {...order} />
      <OrderLines order={order} />
      <Card>
        <Fact label={strings.discount} value={discount > 0 && format.money(discount)} />
        <Fact label={strings.prices} value={vatRegistered && prices} />
        <Fact label={common.branch} value={branchName(order.branchId)} />
        <Fact label={common.date} value={format.moment(order.receivedAt)} />
      </Card>
    </Screen>
  );
}
