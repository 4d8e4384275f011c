import type { Order, OrderLine } from '@mizan/domain/api/orders';
import { valueOf } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/Card';
import { leftToRight, useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { MatchButtons } from './MatchButtons';
import { strings } from './strings';

export function OrderLines({ order }: { order: Order }): ReactNode {
  const isOpen = !order.invoiceId && order.status !== 'rejected';
  return (
    <RowGroup title={strings.lines}>
      {order.lines.map((line, position) => (
        <Column key={position}>
          <LineRow line={line} />
          {isOpen && !line.isKnownSku && (
            <MatchButtons order={order} line={line} position={position} />
          )}
        </Column>
      ))}
    </RowGroup>
  );
}

function LineRow({ line }: { line: OrderLine }): ReactNode {
  const format = useFormat();
  const name = line.product?.name ?? line.name;
  const sku = line.sku && !line.isKnownSku ? leftToRight(line.sku) : '';
  return (
    <ListRow
      title={name ?? sku}
      details={[`${format.quantity(line.qty)} × ${format.amount(line.price)}`, name && sku]}
      amount={valueOf(line.qty, line.price)}
      chip={line.product ? undefined : { label: strings.unknownProduct, tone: 'warning' }}
    />
  );
}
