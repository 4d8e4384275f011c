import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius, type ColorName, type Tone } from './tokens';

/** Import each one by itself, from `lucide-react-native/icons/…`, to keep the bundle small. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Shape,
  color = 'muted',
  size = 20,
}: {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}

export function IconBadge({
  glyph,
  tone = 'accent',
  size = 40,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon glyph={glyph} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
