import type { ReversalInput } from '@mizan/domain/api/reversals';
import { pathOfKind } from '../../data/queuedRecords';
import { useSend } from '../../data/writes';

const pathOf = { ...pathOfKind, moneyMove: '/money-moves' };

export function useReverse(
  kind: keyof typeof pathOf,
  id: string,
): (input: ReversalInput) => Promise<unknown> {
  const send = useSend();
  return (input) => send('POST', `${pathOf[kind]}/${id}/reversal`, input);
}
