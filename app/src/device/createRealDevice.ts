import { setStringAsync } from 'expo-clipboard';
import { modelName } from 'expo-device';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { Device, Digits } from './Device';
import { digitsOfLocale } from './localeDigits';
import { nativeConfirm } from './nativeConfirm';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFiles } from './nativeFiles';
import { createNativeNotifications } from './nativeNotifications';
import { nativePhotos } from './nativePhotos';
import { nativePrinter } from './nativePrinter';
import { nativeScanner } from './nativeScanner';
import { nativeSecurity } from './nativeSecurity';

// Readable while the phone is locked, for syncing, and never copied to another phone.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const FIRST_API_WITH_CONFIRM = 30;

export function createRealDevice(serverUrl: string): Device {
  let digits = readDigits();
  // Android keeps the app running through a change of language.
  AppState.addEventListener('change', () => (digits = readDigits()));

  return {
    name: modelName ?? '',
    serverUrl,
    get digits() {
      return digits;
    },
    fetch: (input, init) => fetch(input, init),
    now: () => new Date(),
    openDatabase: () => openDatabaseAsync('mizan.db'),
    secureStorage: {
      get: readSecret,
      set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
      remove: (key) => SecureStore.deleteItemAsync(key, keychain),
    },
    onNetworkChange(listener) {
      const subscription = addNetworkStateListener(listener);
      return () => subscription.remove();
    },
    onAppStateChange(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
    notifications: createNativeNotifications(),
    security: nativeSecurity,
    confirm: nativeConfirm,
    files: nativeFiles,
    photos: nativePhotos,
    printer: nativePrinter,
    scanner: nativeScanner,
    copyText: async (text) => void (await setStringAsync(text)),
    openUrl: (url) => Linking.openURL(url),
    signalSuccess: () => void signalSuccess(),
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    hideSplash: SplashScreen.hide,
    DatePicker: NativeDatePicker,
  };
}

function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, keychain).catch((error: { code?: string }) => {
    // Android's keystore can fail for good. Signing in again is better than never starting.
    if (error.code === 'ERR_DECRYPT') return null;
    throw error;
  });
}

function readDigits(): Digits {
  return digitsOfLocale(getLocales()[0]);
}

function signalSuccess(): Promise<void> {
  // On Android the general call runs the vibrator, even for a user who turned touch feedback off.
  return Platform.OS === 'android' && Platform.Version >= FIRST_API_WITH_CONFIRM
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
