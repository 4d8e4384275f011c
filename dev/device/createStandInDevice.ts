import type { Device, SecureStorage } from '../../app/src/device/Device';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeScanner } from './createFakeScanner';
import { createFakeSecurity } from './createFakeSecurity';

type Essentials = Pick<Device, 'serverUrl' | 'fetch' | 'openDatabase' | 'confirm' | 'DatePicker'>;

/** A device with no hardware behind it. The preview and the tests each replace what they care about. */
export function createStandInDevice(essentials: Essentials): Device {
  return {
    name: 'جهاز تجريبي',
    digits: 'latin',
    now: () => new Date(),
    secureStorage: createMemoryStorage(),
    onNetworkChange: () => () => undefined,
    onAppStateChange: () => () => undefined,
    notifications: createFakeNotifications(),
    security: createFakeSecurity(),
    files: {
      pick: async () => null,
      share: async () => undefined,
      begin: () => ({ append: () => undefined, share: async () => undefined }),
    },
    printer: {
      readFonts: async () => ({ regular: '', bold: '' }),
      share: async () => undefined,
      print: async () => undefined,
    },
    photos: {
      isCameraDenied: async () => false,
      take: async () => null,
      shrink: async (image) => image,
    },
    scanner: createFakeScanner(() => null),
    copyText: async () => undefined,
    openUrl: async () => undefined,
    signalSuccess: () => undefined,
    setColorScheme: () => undefined,
    hideSplash: () => undefined,
    ...essentials,
  };
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
