import { createAppState } from '@mizan/tests/appState';
import { Alert, AppState } from 'react-native';
import { nativeConfirm } from './nativeConfirm';

function askToDelete() {
  const appState = createAppState();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_event, listener) => ({ remove: appState.onChange(listener) }));
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const answer = nativeConfirm({ title: 'حذف الموعد؟', confirmLabel: 'حذف' });
  const [, , buttons] = alert.mock.lastCall;
  return { answer, appState, confirm: buttons.find(({ text }) => text === 'حذف').onPress };
}

test('leaving the app answers no, even if the dialog is confirmed over the lock later', async () => {
  const { answer, appState, confirm } = askToDelete();

  appState.set('background');
  appState.set('active');
  confirm();

  expect(await answer).toBe(false);
});

test('a glance at the notification shade leaves the question open', async () => {
  const { answer, appState, confirm } = askToDelete();

  appState.set('inactive');
  appState.set('active');
  confirm();

  expect(await answer).toBe(true);
});
