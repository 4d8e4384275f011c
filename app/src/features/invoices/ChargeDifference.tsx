import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/format';
import { useFormTotals } from '../documents/useFormTotals';
import { useInvoicedOrder } from './queries';
import { strings } from './strings';

/** Shows only when an invoice's total is not what the website charged. */
export function ChargeDifference({
  total,
  charged,
}: {
  total: number;
  charged: number;
}): ReactNode {
  const format = useFormat();
  if (total === charged) return null;
  const describe = total > charged ? strings.aboveCharge : strings.belowCharge;
  const difference = format.money(Math.abs(total - charged));
  return <Banner tone="warning" text={describe(difference, format.money(charged))} />;
}

/** The difference as the editor's lines change. */
export function RunningChargeDifference({ orderId }: { orderId: string }): ReactNode {
  const { total } = useFormTotals();
  const order = useInvoicedOrder(orderId).data;
  return order && <ChargeDifference total={total} charged={order.total} />;
}
