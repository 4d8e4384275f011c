import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../format';
import { Column, Divider, Row } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { strings } from './strings';

interface Bar {
  label: string;
  amount: number;
}

interface Props {
  title: string;
  /** Oldest first. They are laid out as a row, which mirrors with the rest of the screen. */
  bars: Bar[];
  /** Bars before this one are drawn paler. */
  strongFrom?: number;
  height?: number;
}

export function BarChart({ title, bars, strongFrom = 0, height = 128 }: Props): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const highest = Math.max(0, ...bars.map((bar) => bar.amount));
  const lowest = Math.min(0, ...bars.map((bar) => bar.amount));
  const scale = height / (highest - lowest || 1);
  const peak = strings.highest(format.amount(highest));

  return (
    <Column gap="xs" accessible role="img" aria-label={`${title}، ${peak}`}>
      <Column>
        <Row style={styles.axis}>
          <Text variant="tag" color="muted">
            {title}
          </Text>
          <Text variant="tag" color="muted">
            {peak}
          </Text>
        </Row>
        <Divider />
        <View style={[styles.plot, { height }]}>
          {bars.map(({ amount }, index) => (
            <View key={index} style={styles.slot}>
              <View
                style={[
                  styles.bar,
                  index < strongFrom && styles.pale,
                  {
                    height: Math.abs(amount) * scale,
                    marginBottom: (Math.min(amount, 0) - lowest) * scale,
                    backgroundColor: amount < 0 ? colors.danger : colors.accent,
                  },
                ]}
              />
            </View>
          ))}
        </View>
        <Divider />
      </Column>
      <Row style={styles.axis}>
        <Text variant="tag" color="muted">
          {bars[0]?.label}
        </Text>
        <Text variant="tag" color="muted">
          {bars.at(-1)?.label}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', maxWidth: 32, borderRadius: 3 },
  pale: { opacity: 0.4 },
  axis: { justifyContent: 'space-between' },
});
