import type { Bill, BillInput } from '@mizan/domain/api/bills';
import { Refusal } from '@mizan/domain/refusals';
import { useDevice } from '../../data/phone';
import { useServerRecord, type Loading } from '../../data/reads';
import { useConfirm } from '../../data/useConfirm';
import { useSend } from '../../data/writes';
import { strings } from './strings';

const repeatQuestion = {
  title: strings.repeatedNumber,
  message: strings.repeatedNumberWarning,
  confirmLabel: strings.receiveAnyway,
};

export function useBill(id: string): Loading<Bill> {
  return useServerRecord(`/bills/${id}`);
}

export function useSaveBill(): (input: BillInput) => Promise<void> {
  const device = useDevice();
  const confirm = useConfirm();
  const send = useSend();

  return async (input) => {
    try {
      await send('POST', '/bills', input);
    } catch (error) {
      const isRepeat = error instanceof Refusal && error.code === 'supplierNumberRepeated';
      if (!isRepeat || !(await confirm(repeatQuestion))) throw error;
      await send('POST', '/bills', { ...input, allowRepeatedNumber: true });
    }
    device.signalSuccess();
  };
}
