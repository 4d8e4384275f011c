import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../Button';
import { Icon, type Glyph } from '../Icon';
import { Column, Row } from '../layout';
import { common } from '../strings';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radius, space } from '../tokens';
import { Problem } from './FieldFrame';
import type { PickerProps } from './PickerInput';

/** A picker on one line, with a glyph in place of its label, for a screen that needs the room. */
export function PickerPill(props: PickerProps & { glyph: Glyph }): ReactNode {
  const { label, text, placeholder = common.choose, problem, glyph, onPress, onClear } = props;
  const colors = useColors();

  return (
    <Column style={styles.frame}>
      <Row style={[styles.pill, { backgroundColor: colors.surface }]}>
        <Tappable
          aria-label={label}
          aria-valuetext={text ?? placeholder}
          onPress={onPress}
          style={styles.value}
        >
          <Icon glyph={glyph} color="accent" size={18} />
          <Text variant="label" numberOfLines={1}>
            {text ?? placeholder}
          </Text>
        </Tappable>
        {onClear && text !== undefined && (
          <IconButton
            label={`${common.clear} ${label}`}
            glyph={X}
            color="muted"
            onPress={onClear}
          />
        )}
      </Row>
      <Problem code={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // As wide as its text at least, so that a row which wraps gives a long name its own line.
  frame: { flexGrow: 1, maxWidth: '100%' },
  pill: { borderRadius: radius.full, paddingStart: space.md, paddingEnd: space.xs, gap: 0 },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    paddingEnd: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
});
