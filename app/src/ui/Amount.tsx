import type { ReactNode } from 'react';
import { useFormat } from './format';
import { Text } from './Text';
import { typography, type ColorName, type TextVariant } from './tokens';

interface Look {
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

export function Amount({ value, ...look }: Look & { value: number }): ReactNode {
  const format = useFormat();
  return <Figure {...look} figure={format.amount(value)} unit={format.currencySymbol} />;
}

export function Quantity({ value, unit }: { value: number; unit: string }): ReactNode {
  return <Figure figure={useFormat().quantity(value)} unit={unit} />;
}

function Figure({
  figure,
  unit,
  variant: wanted = 'heading',
  color = 'text',
}: Look & { figure: string; unit: string }): ReactNode {
  const variant = variantToFit(figure, wanted);
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {figure}{' '}
      <Text
        variant={variant === 'hero' ? 'strong' : 'tag'}
        color={color}
        style={{ lineHeight: typography[variant].lineHeight }}
      >
        {unit}
      </Text>
    </Text>
  );
}
