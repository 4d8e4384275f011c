import type { Question } from '../device/Device';
import { preferencesAtom } from './atoms';
import { usePhone } from './phone';

/** The system's dialog stays above the app lock, so with the lock on it is given nothing private. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { device, store } = usePhone();
  return ({ privateTitle, ...question }) => {
    const { lockEnabled } = store.get(preferencesAtom);
    return device.confirm(
      privateTitle && !lockEnabled ? { ...question, title: privateTitle } : question,
    );
  };
}
