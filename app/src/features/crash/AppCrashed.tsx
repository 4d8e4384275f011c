import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import type { Device } from '../../device/Device';
import { EmptyState } from '../../ui/EmptyState';
import { common } from '../../ui/strings';
import { ColorsContext } from '../../ui/theme';
import { darkColors, lightColors } from '../../ui/tokens';
import { strings } from './strings';

/** Needs nothing that the app opens as it starts, since opening may be what failed. */
export function AppCrashed({ device, retry }: { device: Device; retry(): void }): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  useEffect(() => device.hideSplash(), [device]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style="auto" />
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          glyph={TriangleAlert}
          tone="warning"
          title={strings.appCrashed}
          hint={strings.checkStorage}
          nextStep={{ label: common.retry, onPress: retry }}
        />
      </ScrollView>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
