import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useImportProgress } from './queries';
import { strings } from './strings';
import { wholeNumber } from './wording';

export function ImportUnderWay(): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { stage, written = 0, rows = 0 } = useImportProgress() ?? {};
  const title = stage === 'writing' ? strings.writing : strings.checking;
  const percent = rows > 0 ? Math.floor((100 * written) / rows) : 0;

  return (
    <Screen>
      <Card>
        <Row>
          <ActivityIndicator color={colors.accent} />
          <Text variant="heading">{title}</Text>
        </Row>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.accentSoft }]}
        >
          <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
        </View>
        {rows > 0 && (
          <Text variant="strong">
            {strings.writtenOf(wholeNumber(format, written), wholeNumber(format, rows))}
          </Text>
        )}
        <Text color="muted">{strings.keepSelling}</Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: space.sm, borderRadius: radius.full, overflow: 'hidden' },
});
