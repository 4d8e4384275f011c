import { see } from '@mizan/tests/gestures';
import { openAppWithLock } from '@mizan/tests/lock';
import { openShop } from '@mizan/tests/shop';
import { screen } from '@testing-library/react-native';

test('after three minutes in the background the app is locked, and the passcode opens it when biometrics fail', async () => {
  const phone = await openAppWithLock(await openShop());

  phone.leaveForMinutes(3);
  await see('فتح القفل');
  expect(screen.queryByText('مبيعات اليوم')).toBeNull();

  await phone.unlockWithPasscode();
  expect(await see('مبيعات اليوم')).toBeVisible();
});
