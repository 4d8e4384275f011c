import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';
import { space } from './tokens';
import { useHasLargeText } from './useHasLargeText';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap && { gap: space[gap] }, fills && styles.fills, style]} />;
}

export function Row({
  gap = 'md',
  fills,
  wraps,
  style,
  ...props
}: Props & { wraps?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[styles.row, { gap: space[gap] }, fills && styles.fills, wraps && styles.wraps, style]}
    />
  );
}

/** Two things of equal width, such as a price and a discount. Large text stacks them. */
export function Pair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const isSideBySide = !useHasLargeText();
  return (
    <Column gap="md" style={isSideBySide && styles.sideBySide}>
      <Column fills={isSideBySide}>{first}</Column>
      <Column fills={isSideBySide}>{second}</Column>
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fills: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
  sideBySide: { flexDirection: 'row' },
  divider: { height: StyleSheet.hairlineWidth },
});
