import { Alert, AppState } from 'react-native';
import type { Question } from './Device';

export function nativeConfirm({
  title,
  message,
  confirmLabel,
  isDestructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    // A dialog stays above the app lock, so leaving the app answers it with a no.
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') answer(false);
    });

    function answer(isConfirmed: boolean): void {
      leaving.remove();
      resolve(isConfirmed);
    }

    Alert.alert(
      title,
      message,
      [
        { text: 'تراجع', style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}
