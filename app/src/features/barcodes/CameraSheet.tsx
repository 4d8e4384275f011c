import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../data/phone';
import { useSystemSetting } from '../../data/useSystemSetting';
import { useIsCovered } from '../../ui/BehindLock';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/tokens';
import { createSightings } from './createSightings';
import { strings } from './strings';

interface Props {
  onScan(code: string): void;
  onClose(): void;
  /** Shown under the picture. */
  children?: ReactNode;
}

export function CameraSheet({ onScan, onClose, children }: Props): ReactNode {
  const { scanner, now } = useDevice();
  const isAllowed = useSystemSetting(scanner.isAllowed);
  const isLocked = useIsCovered();
  const [isNewScan] = useState(() => createSightings(now));

  return (
    <Sheet title={strings.withCamera} onClose={onClose}>
      {isAllowed === false ? (
        <EmptyState
          glyph={CameraOff}
          title={strings.cameraDenied}
          hint={strings.cameraDeniedHint}
          nextStep={{ label: strings.openSettings, onPress: scanner.openSettings }}
        />
      ) : (
        <Column gap="md" style={styles.content}>
          <View style={styles.picture}>
            {isAllowed && !isLocked && (
              <scanner.Viewfinder onCode={(code) => isNewScan(code) && onScan(code)} />
            )}
          </View>
          <Text variant="caption" color="muted" isCentered>
            {strings.aim}
          </Text>
          {children}
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  picture: { aspectRatio: 3 / 2, borderRadius: radius.lg, overflow: 'hidden' },
});
