import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { radius, type Tone } from '../tokens';

export interface Share {
  part: number;
  whole: number;
  tone?: Tone;
}

/** How much of a whole one amount is. The amount itself is written beside it. */
export function ShareBar({ part, whole, tone = 'accent' }: Share): ReactNode {
  const colors = useColors();
  const percent = whole > 0 ? Math.min(Math.max(part / whole, 0), 1) * 100 : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.mutedSoft }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
});
