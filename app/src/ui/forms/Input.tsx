import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { common } from '../strings';
import { useColors } from '../theme';
import { fonts, LARGEST_TEXT_SCALE, space, TAP_SIZE, typography } from '../tokens';

export interface InputProps extends ComponentPropsWithRef<typeof TextInput> {
  /** For numbers, emails and codes, which keep their own order. */
  isLeftToRight?: boolean;
}

const numberPads: InputProps['keyboardType'][] = ['number-pad', 'decimal-pad', 'phone-pad'];

/** iOS puts a number pad's return key on a bar above it, in English unless it is given a word. */
function returnKeyWord({ keyboardType, returnKeyType }: InputProps): string | undefined {
  if (!numberPads.includes(keyboardType)) return undefined;
  return returnKeyType === 'next' ? common.next : common.done;
}

/** A bare text input in the app's type. */
export function Input({ isLeftToRight, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      inputAccessoryViewButtonLabel={returnKeyWord(props)}
      {...props}
      style={[
        styles.input,
        { color: colors.text, writingDirection: isLeftToRight ? 'ltr' : 'rtl' },
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TAP_SIZE,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // Unlike Text, a TextInput does not flip its alignment in a right-to-left app.
    textAlign: 'right',
  },
  multiline: { minHeight: 80, paddingVertical: space.sm, textAlignVertical: 'top' },
});
