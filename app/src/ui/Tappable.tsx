import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TAP_SIZE } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Large enough for a thumb, and shows that it was pressed. */
export function Tappable({ style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_SIZE, minWidth: TAP_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
