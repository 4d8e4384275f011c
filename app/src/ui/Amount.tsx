import type { ReactNode } from 'react';
import { useFormat } from './format';
import { Text } from './Text';
import { typography, type ColorName, type TextVariant } from './tokens';

interface Props {
  value: number;
  variant?: TextVariant;
  color?: ColorName;
}

/** As long as 9,999,999.99. */
const LONGEST_AT_FULL_SIZE = 12;
const oneSizeDown: Partial<Record<TextVariant, TextVariant>> = {
  hero: 'title',
  title: 'heading',
  heading: 'strong',
  label: 'tag',
};

/** A long figure is set smaller, which leaves room for its label on a narrow phone. */
export function variantToFit(figure: string, variant: TextVariant): TextVariant {
  return figure.length > LONGEST_AT_FULL_SIZE ? (oneSizeDown[variant] ?? variant) : variant;
}

export function Amount({ value, variant: wanted = 'heading', color = 'text' }: Props): ReactNode {
  const format = useFormat();
  const figure = format.amount(value);
  const variant = variantToFit(figure, wanted);
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {figure}{' '}
      <Text
        variant={variant === 'hero' ? 'strong' : 'tag'}
        color={color}
        style={{ lineHeight: typography[variant].lineHeight }}
      >
        {format.currencySymbol}
      </Text>
    </Text>
  );
}
