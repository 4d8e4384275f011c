import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from './Amount';
import { Chip, type ChipLook } from './Chip';
import { Column } from './layout';
import { Text } from './Text';
import { space } from './tokens';

/** How a record's screen opens: what it is, its amount and its state. */
export function Headline({
  title,
  amount,
  chip,
}: {
  title: string;
  amount: number;
  chip?: ChipLook;
}): ReactNode {
  return (
    <Column gap="xs" style={styles.headline}>
      <Text role="heading" variant="strong" color="muted" isCentered style={styles.title}>
        {title}
      </Text>
      <Amount value={amount} variant="hero" />
      {chip && <Chip {...chip} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingVertical: space.sm },
  title: { alignSelf: 'stretch' },
});
