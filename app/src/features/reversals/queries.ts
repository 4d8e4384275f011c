import type { ReversalInput } from '@mizan/domain/api/reversals';
import { useDevice } from '../../data/phone';
import { pathOfKind } from '../../data/queuedRecords';
import { useSend } from '../../data/writes';

const pathOf = { ...pathOfKind, moneyMove: '/money-moves' };

export function useReverse(
  kind: keyof typeof pathOf,
  id: string,
): (input: ReversalInput) => Promise<void> {
  const device = useDevice();
  const send = useSend();
  return async (input) => {
    await send('POST', `${pathOf[kind]}/${id}/reversal`, input);
    device.signalSuccess();
  };
}
