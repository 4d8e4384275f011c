import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isOfflineAtom } from '../data/atoms';
import { Icon } from './Icon';
import { Row } from './layout';
import { common } from './strings';
import { Text } from './Text';
import { useColors } from './theme';
import { space } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBar(): ReactNode {
  const colors = useColors();
  if (!useAtomValue(isOfflineAtom)) return null;
  return (
    <Row gap="sm" style={[styles.bar, { backgroundColor: colors.warningSoft }]}>
      <Icon glyph={WifiOff} color="warning" size={16} />
      <Text variant="caption" color="warning">
        {common.offline}
      </Text>
    </Row>
  );
}

/** Says the bar's words to a screen reader once, since every mounted screen has a bar of its own. */
export function OfflineAnnouncement(): ReactNode {
  const isOffline = useAtomValue(isOfflineAtom);
  useAnnouncement(isOffline ? common.offline : undefined);
  return null;
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
});
