import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space, type ColorName } from './tokens';

type Look = 'primary' | 'secondary' | 'danger' | 'plain';

const looks: Record<Look, { ground?: ColorName; ink: ColorName }> = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentSoft', ink: 'accent' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ink: 'accent' },
};

interface Props {
  label: string;
  onPress(): void;
  look?: Look;
  glyph?: Glyph;
  isBusy?: boolean;
}

export function Button({ label, onPress, look = 'primary', glyph, isBusy }: Props): ReactNode {
  const colors = useColors();
  const { ground, ink } = looks[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, ground && { backgroundColor: colors[ground] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} />
      )}
      <Text variant="strong" color={ink} isCentered>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  label: string;
  glyph: Glyph;
  onPress(): void;
  color?: ColorName;
}

export function IconButton({
  label,
  glyph,
  onPress,
  color = 'accent',
}: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon glyph={glyph} color={color} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  iconButton: { alignItems: 'center' },
});
