import type { Drawer, DrawerClosing, DrawerClosingInput } from '@mizan/domain/api/drawerClosings';
import { differenceText } from '@mizan/domain/differences';
import { isFinalRefusal } from '@mizan/domain/refusals';
import { useRef } from 'react';
import { useConfirm } from '../../data/useConfirm';
import { useWorkspace } from '../../data/workspace';
import { useSend } from '../../data/writes';
import { useFormat } from '../../ui/format';
import { useWaitForQueue } from '../counting/useWaitForQueue';
import { strings } from './strings';

/** Answers null when there is a difference and the user chose to count again. */
export function useCloseDrawer(): (input: DrawerClosingInput) => Promise<DrawerClosing | null> {
  const confirm = useConfirm();
  const format = useFormat();
  const { api } = useWorkspace();
  const waitForQueue = useWaitForQueue();
  const send = useSend();
  const unanswered = useRef<DrawerClosingInput>(undefined);

  /** Asks about a difference from the cash as it stands once this phone's queue is in. */
  async function agreeOn(input: DrawerClosingInput): Promise<DrawerClosingInput | undefined> {
    await waitForQueue();
    const { expected } = await api.get<Drawer>(`/branches/${input.branchId}/drawer`);
    const difference = input.counted - expected;
    const question = {
      title: strings.closeWithDifference,
      privateTitle: strings.closeWith(differenceText(difference, format.money)),
      message: strings.closeMessage,
      confirmLabel: strings.close,
    };
    const isAgreed = difference === 0 || (await confirm(question));
    return isAgreed ? { ...input, expected } : undefined;
  }

  return async (input) => {
    // A closing whose answer was lost may have changed the expected cash, so it goes again as it was.
    const { counted, branchId } = unanswered.current ?? {};
    const isRetry = counted === input.counted && branchId === input.branchId;
    const agreed = isRetry ? unanswered.current : await agreeOn(input);
    if (!agreed) return null;

    try {
      return await send('POST', '/drawer-closings', agreed);
    } catch (error) {
      unanswered.current = isFinalRefusal(error) ? undefined : agreed;
      throw error;
    }
  };
}
