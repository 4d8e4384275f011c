import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';
import type { Security } from './Security';

const FULL_BLUR = 1;

export const nativeSecurity: Security = {
  hasBiometrics: isEnrolledAsync,

  async authenticate() {
    const { success } = await authenticateAsync({
      promptMessage: 'افتح قفل ميزان',
      cancelLabel: 'إلغاء',
      fallbackLabel: 'استخدم رمز الجهاز',
      disableDeviceFallback: false,
    });
    return success;
  },

  hideInAppSwitcher(isHidden) {
    // Android blanks an app in the switcher only together with its screenshots.
    if (Platform.OS === 'android') {
      return isHidden
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    }
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },

  blockBackButton() {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  },

  steadyTime: () => performance.now(),
};
