import type { ReactNode } from 'react';
import { useFormat } from './format';
import { Text } from './Text';
import { typography, type ColorName, type TextVariant } from './tokens';

interface Props {
  value: number;
  variant?: TextVariant;
  color?: ColorName;
}

export function Amount({ value, variant = 'heading', color = 'text' }: Props): ReactNode {
  const format = useFormat();
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {format.amount(value)}{' '}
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
