import type { FullDashboard, DayDashboard } from '@mizan/domain/api/dashboard';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { useFormat } from '../../ui/format';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space, type Tone } from '../../ui/tokens';
import { strings } from './strings';

export function BalanceTiles({ dashboard }: { dashboard: FullDashboard }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <>
      <Tile
        glyph={HandCoins}
        tone="accent"
        label={strings.receivables}
        hint={strings.receivablesHint}
        onPress={() => navigate('Aging', { kind: 'customer' })}
      >
        <Amount value={dashboard.receivables} />
      </Tile>
      <Tile
        glyph={Truck}
        tone="accent"
        label={strings.payables}
        hint={strings.payablesHint}
        onPress={() => navigate('Aging', { kind: 'supplier' })}
      >
        <Amount value={dashboard.payables} />
      </Tile>
    </>
  );
}

export function CountTiles({ dashboard }: { dashboard: DayDashboard }): ReactNode {
  const { lowStock, openTickets } = dashboard;
  const { navigate } = useAppNavigation();
  const format = useFormat();
  return (
    <>
      <Tile
        glyph={PackageMinus}
        tone={lowStock > 0 ? 'warning' : 'muted'}
        label={strings.lowStock}
        onPress={() => navigate('LowStock')}
      >
        <Text variant="heading">{format.digits(lowStock)}</Text>
      </Tile>
      <Tile
        glyph={LifeBuoy}
        tone={openTickets > 0 ? 'info' : 'muted'}
        label={strings.openTickets}
        onPress={() => navigate('Tickets', { status: 'unresolved' })}
      >
        <Text variant="heading">{format.digits(openTickets)}</Text>
      </Tile>
    </>
  );
}

interface Props {
  glyph: Glyph;
  tone: Tone;
  label: string;
  hint?: string;
  onPress(): void;
  children: ReactNode;
}

/** Two fit side by side, unless an amount needs the whole width. */
function Tile({ glyph, tone, label, hint, onPress, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable onPress={onPress} style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Row gap="xs">
        <Icon glyph={glyph} color={tone} size={16} />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Row>
      {children}
      {hint && (
        <Text variant="tag" color="muted">
          {hint}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '47.8%',
    gap: space.xs,
    paddingVertical: space.lg,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.lg,
  },
});
