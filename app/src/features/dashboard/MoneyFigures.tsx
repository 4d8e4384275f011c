import type { Takings, Figure } from '@mizan/domain/api/dashboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useOpenFigure } from './useOpenFigure';

const moneyFigures = ['receipts', 'payments', 'expenses'] as const;

interface Props {
  takings: Takings;
  labels: Record<Figure, string>;
  isOnHero?: boolean;
}

/** Three fit side by side, unless an amount needs more room. */
export function MoneyFigures({ takings, labels, isOnHero }: Props): ReactNode {
  const format = useFormat();
  const open = useOpenFigure(takings);
  return (
    <Row gap="sm" wraps style={styles.figures}>
      {moneyFigures.map((figure) => (
        <Tappable key={figure} onPress={() => open(figure)} style={styles.figure}>
          <Text variant="tag" color={isOnHero ? 'onHeroMuted' : 'muted'}>
            {labels[figure]}
          </Text>
          <Text variant="strong" color={isOnHero ? 'onHero' : 'text'}>
            {format.amount(takings[figure])}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: space.lg, paddingVertical: space.md },
  figure: { flexGrow: 1 },
});
