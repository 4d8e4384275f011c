import { openDatabaseAsync } from 'expo-sqlite';
import type { Device } from '../../app/src/device/Device';
import { createFakeNotifications } from '../device/createFakeNotifications';
import { createFakeScanner } from '../device/createFakeScanner';
import { createFakeSecurity } from '../device/createFakeSecurity';
import { createStandInDevice } from '../device/createStandInDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPrinter } from './browserPrinter';
import { BrowserViewfinder } from './BrowserViewfinder';

/** With `isDenied`, a phone that allows no camera or notifications and has no biometrics. */
export function createBrowserDevice(serverUrl: string, isDenied: boolean): Device {
  return {
    ...createStandInDevice({
      serverUrl,
      fetch: (input, init) => fetch(input, init),
      openDatabase: () => openDatabaseAsync('mizan.db'),
      confirm: async ({ title, message = '' }) => window.confirm(`${title}\n${message}`),
      DatePicker: BrowserDatePicker,
    }),
    files: browserFiles,
    photos: {
      isCameraDenied: async () => isDenied,
      take: async () => (await browserFiles.pick(['image/*']))?.read() ?? null,
      shrink: async (image) => image,
    },
    security: {
      ...createFakeSecurity(),
      hasBiometrics: async () => !isDenied,
      authenticate: async () => window.confirm('هل طابقت البصمة؟'),
    },
    printer: browserPrinter,
    scanner: { ...createFakeScanner(BrowserViewfinder), isAllowed: async () => !isDenied },
    notifications: { ...createFakeNotifications(), isAllowed: async () => !isDenied },
    copyText: (text) => navigator.clipboard.writeText(text),
    openUrl: async (url) => void window.open(url),
    secureStorage: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    onNetworkChange(listener) {
      const listening = new AbortController();
      window.addEventListener('online', listener, { signal: listening.signal });
      window.addEventListener('offline', listener, { signal: listening.signal });
      return () => listening.abort();
    },
  };
}
