import { waitFor } from '@testing-library/react-native';
import { goBack, setSwitch, tap } from './gestures';
import { openApp } from './phone';

/** Turns the lock on from settings. From then on the phone recognises nobody, until told to. */
export async function openAppWithLock(member) {
  const phone = await openApp(member);
  const { security } = phone.device;
  await tap('المزيد', 'قفل التطبيق');
  await setSwitch('القفل بالبصمة أو الوجه', true);
  await waitFor(() => expect(security.isHiddenInAppSwitcher).toBe(true));
  goBack();
  await tap('الرئيسية');
  Object.assign(security, { biometrics: 'fails', passcode: 'fails' });

  return {
    ...phone,
    leaveForMinutes(minutes) {
      phone.appState.set('background');
      member.server.setTime(member.server.now().getTime() + minutes * 60_000);
      phone.appState.set('active');
    },
    async unlockWithPasscode() {
      security.passcode = 'matches';
      await tap('فتح القفل');
    },
  };
}
