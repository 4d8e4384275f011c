import type { User } from '@mizan/domain/api/users';
import { moneyText } from '@mizan/domain/currencies';
import { employeesOf, orOwner } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';
import type { OrderRow } from '../../db/schema/orders';

export function orderArrived(context: Context, team: User[], order: OrderRow): AddressedNotice {
  return {
    to: orOwner(context, employeesOf(team, order.branchId)),
    type: 'orderArrived',
    title: `طلب جديد بمبلغ ${moneyText(order.total, context.company.currency)}`,
    body: `من ${order.customerName}، عبر الموقع`,
    refType: 'order',
    refId: order.id,
  };
}
