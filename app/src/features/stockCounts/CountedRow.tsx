import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CountedLine } from '../../data/countedLines';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { SplitRow } from '../../ui/lists/SplitRow';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { QuantityStepper } from '../documents/QuantityStepper';
import { strings } from '../documents/strings';

interface Props {
  line: CountedLine;
  onChange(qty: number | null): void;
  onRemove(): void;
}

/** Zero is a count too, so removing a line has a button apart from the stepper. */
export function CountedRow({ line: { name, unit, qty }, onChange, onRemove }: Props): ReactNode {
  return (
    <Row gap="xs" style={[styles.row, { backgroundColor: useColors().surface }]}>
      <Column fills>
        <SplitRow end={<QuantityStepper name={name} value={qty} onChange={onChange} />}>
          <Text variant="label" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {unit}
          </Text>
        </SplitRow>
      </Column>
      <IconButton label={strings.removeLine(name)} glyph={X} color="muted" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.sm },
});
