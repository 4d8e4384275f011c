import type { Takings } from '@mizan/domain/api/dashboard';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { MoneyFigures } from './MoneyFigures';
import { strings, todayLabels } from './strings';
import { useOpenFigure } from './useOpenFigure';

export function TodayCard({ today }: { today: Takings }): ReactNode {
  const colors = useColors();
  const open = useOpenFigure(today);
  return (
    <Column style={[styles.card, { backgroundColor: colors.hero }]}>
      <View style={[styles.ring, { borderColor: colors.onHero }]} />
      <Tappable onPress={() => open('sales')}>
        <Row style={styles.sales}>
          <Column fills>
            <Text variant="label" color="onHeroMuted">
              {todayLabels.sales}
            </Text>
            <Amount value={today.sales} variant="hero" color="onHero" />
            <Text variant="caption" color="onHeroMuted">
              {strings.beforeVat}
            </Text>
          </Column>
          <Icon glyph={ChevronLeft} color="onHeroMuted" />
        </Row>
      </Tappable>
      <View style={[styles.rule, { backgroundColor: colors.onHero }]} />
      <MoneyFigures takings={today} labels={todayLabels} isOnHero />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -88,
    end: -64,
    width: 200,
    height: 200,
    borderWidth: 36,
    borderRadius: radius.full,
    opacity: 0.06,
  },
  sales: { padding: space.lg },
  rule: { height: StyleSheet.hairlineWidth, marginHorizontal: space.lg, opacity: 0.2 },
});
