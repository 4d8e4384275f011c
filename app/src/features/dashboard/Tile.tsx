import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

interface Props {
  label: string;
  amount: number;
  onPress(): void;
}

export function HeroTile({ label, amount, note, onPress }: Props & { note: string }): ReactNode {
  const colors = useColors();
  return (
    <Tappable onPress={onPress} style={[styles.hero, { backgroundColor: colors.hero }]}>
      <Text variant="label" color="onHeroMuted">
        {label}
      </Text>
      <Amount value={amount} variant="hero" color="onHero" />
      <Text variant="caption" color="onHeroMuted">
        {note}
      </Text>
    </Tappable>
  );
}

/** Two fit side by side, unless an amount needs the whole width. */
export function Tile({ label, amount, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable onPress={onPress} style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Amount value={amount} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.xl, borderRadius: radius.lg },
  tile: { flexGrow: 1, minWidth: '46%', gap: space.xs, padding: space.lg, borderRadius: radius.lg },
});
