import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useColors } from './theme';
import { LARGEST_TEXT_SCALE, typography, type ColorName, type TextVariant } from './tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // In a right-to-left app, React Native reads 'left' as the side where text starts.
  text: { textAlign: 'left', writingDirection: 'rtl', flexShrink: 1 },
  centered: { textAlign: 'center' },
});
