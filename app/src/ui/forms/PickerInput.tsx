import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { Icon, type Glyph } from '../Icon';
import { common } from '../strings';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space } from '../tokens';
import { FieldBox, FieldFrame } from './FieldFrame';

export interface PickerProps {
  label: string;
  /** What is picked, in words. */
  text: string | undefined;
  placeholder?: string;
  problem?: string;
  glyph?: Glyph;
  onPress(): void;
  onClear?: () => void;
}

/** A field whose value is picked, never typed. */
export function PickerInput({
  label,
  text,
  placeholder = common.choose,
  problem,
  glyph = ChevronDown,
  onPress,
  onClear,
}: PickerProps): ReactNode {
  const canClear = onClear !== undefined && text !== undefined;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} problem={problem}>
      <FieldBox hasProblem={problem !== undefined}>
        <Tappable
          aria-label={label}
          aria-valuetext={text ?? placeholder}
          onPress={open}
          style={styles.value}
        >
          <Text color={text ? 'text' : 'muted'} numberOfLines={2}>
            {text ?? placeholder}
          </Text>
          {!canClear && <Icon glyph={glyph} />}
        </Tappable>
        {canClear && (
          <View style={styles.clear}>
            <IconButton
              label={`${common.clear} ${label}`}
              glyph={X}
              color="muted"
              onPress={onClear}
            />
          </View>
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  clear: { marginEnd: -space.md },
});
