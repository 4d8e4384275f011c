import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '../data/phone';
import { workspaceAtom } from '../data/workspace';
import { AppLock } from '../features/lock/AppLock';
import { OfflineAnnouncement } from '../ui/OfflineBar';
import { ColorsContext, themeAtom, useIsDark } from '../ui/theme';
import { darkColors, lightColors, type Colors } from '../ui/tokens';
import { MemberStack } from './MemberStack';
import { WelcomeStack } from './WelcomeStack';

function navigationTheme(colors: Colors, dark: boolean): Theme {
  const { accent, background, text, divider, danger } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: accent,
      background,
      card: background,
      text,
      border: divider,
      notification: danger,
    },
  };
}

export function Root(): ReactNode {
  const device = useDevice();
  const workspace = useAtomValue(workspaceAtom);
  const theme = useAtomValue(themeAtom);
  const isDark = useIsDark();
  const colors = isDark ? darkColors : lightColors;

  useEffect(() => device.setColorScheme(theme), [device, theme]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppLock>
        <NavigationContainer
          key={workspace?.token}
          direction="rtl"
          theme={navigationTheme(colors, isDark)}
          onReady={device.hideSplash}
        >
          {workspace ? (
            <QueryClientProvider client={workspace.queryClient}>
              <MemberStack />
              <OfflineAnnouncement />
            </QueryClientProvider>
          ) : (
            <WelcomeStack />
          )}
        </NavigationContainer>
      </AppLock>
    </ColorsContext>
  );
}
