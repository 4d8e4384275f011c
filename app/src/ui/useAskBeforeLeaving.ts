import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../data/useConfirm';
import { common } from './strings';

const question = {
  title: common.discardTitle,
  message: common.discardMessage,
  confirmLabel: common.discard,
  isDestructive: true,
};

/** Holds the header's arrow, the swipe and Android's back button until the user agrees. */
export function useAskBeforeLeaving(hasEdits: boolean, isSaving?: () => boolean): void {
  const confirm = useConfirm();
  const navigation = useNavigation();

  usePreventRemove(hasEdits, async ({ data }) => {
    // Leaving as part of saving discards nothing.
    if (isSaving?.() || (await confirm(question))) navigation.dispatch(data.action);
  });
}
