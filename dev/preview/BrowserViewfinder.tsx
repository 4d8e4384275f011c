import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { ViewfinderProps } from '../../app/src/device/Scanner';

/** Stands in for the camera: type what it would see, then Enter. */
export function BrowserViewfinder({ onCode }: ViewfinderProps): ReactNode {
  return (
    <TextInput
      aria-label="ما تراه الكاميرا"
      placeholder="ما تراه الكاميرا"
      onSubmitEditing={({ nativeEvent }) => onCode(nativeEvent.text)}
      style={styles.lens}
    />
  );
}

const styles = StyleSheet.create({
  lens: { flex: 1, backgroundColor: 'black', color: 'white', textAlign: 'center' },
});
