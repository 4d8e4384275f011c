import { useEffect, useState } from 'react';
import { useDevice } from './phone';

/** Something that the user changes outside the app, so it is read again each time they come back. */
export function useSystemSetting(read: () => Promise<boolean>): boolean | undefined {
  const device = useDevice();
  const [value, setValue] = useState<boolean>();

  useEffect(() => {
    void read().then(setValue);
    return device.onAppStateChange((state) => {
      if (state === 'active') void read().then(setValue);
    });
  }, [device, read]);

  return value;
}
