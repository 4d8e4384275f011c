import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useConfirm } from '../data/useConfirm';
import { common } from './strings';
import type { Action } from './useAction';

const question = {
  title: common.discardTitle,
  message: common.discardMessage,
  confirmLabel: common.discard,
  isDestructive: true,
};

/** Holds the header's arrow, the swipe and Android's back button until the user agrees. */
export function useAskBeforeLeaving(hasEdits: boolean, saving?: Action): void {
  const confirm = useConfirm();
  const navigation = useNavigation();

  usePreventRemove(hasEdits || Boolean(saving?.isBusy), async ({ data: { action } }) => {
    // The user waits for a save, since one that fails needs its form. One that succeeds leaves it.
    const mayLeave = saving?.isRunning() ? !isBackButton(action) : await confirm(question);
    if (mayLeave) navigation.dispatch(action);
  });
}

/** The header's arrow and the swipe send a pop. Android's own button is sent by no screen. */
function isBackButton({ type, source }: NavigationAction): boolean {
  return type === 'POP' || (type === 'GO_BACK' && source === undefined);
}
