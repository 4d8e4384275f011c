import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { loadAsync } from 'expo-font';
import { Provider } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { holdPhone } from './data/holdPhone';
import { PhoneContext, type Phone } from './data/phone';
import type { Device } from './device/Device';
import { AppCrashed } from './features/crash/AppCrashed';
import { CrashBoundary } from './features/crash/CrashBoundary';
import { Root } from './navigation/Root';

const fonts = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
};

export function App({ device }: { device: Device }): ReactNode {
  return (
    <CrashBoundary fallback={(retry) => <AppCrashed device={device} retry={retry} />}>
      <OpenedApp device={device} />
    </CrashBoundary>
  );
}

function OpenedApp({ device }: { device: Device }): ReactNode {
  const [phone, setPhone] = useState<Phone>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    const { opening, release } = holdPhone(device);
    const loadingFonts = loadAsync(fonts);
    // A failure waits for the fonts too, since its screen is written in them.
    opening.finally(() => loadingFonts).then(setPhone, setFailure);
    return release;
  }, [device]);

  if (failure) throw failure;
  if (!phone) return null;
  return (
    <PhoneContext value={phone}>
      <Provider store={phone.store}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Root />
          </KeyboardProvider>
        </SafeAreaProvider>
      </Provider>
    </PhoneContext>
  );
}
