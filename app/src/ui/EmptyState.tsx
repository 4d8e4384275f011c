import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { IconBadge, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space, type Tone } from './tokens';

export interface EmptyStateProps {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  hint: string;
  nextStep?: { label: string; glyph?: Glyph; onPress(): void };
}

export function EmptyState({ glyph, tone, title, hint, nextStep }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.empty}>
      <IconBadge glyph={glyph} tone={tone} size={64} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {hint}
      </Text>
      {nextStep && <Button {...nextStep} look="secondary" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: space.xxl },
});
