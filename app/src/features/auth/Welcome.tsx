import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge, type Glyph } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

export function Welcome({
  glyph,
  title,
  text,
}: {
  glyph: Glyph;
  title: string;
  text: string;
}): ReactNode {
  return (
    <Column gap="sm" style={styles.welcome}>
      <IconBadge glyph={glyph} size={88} />
      <Text role="heading" variant="hero" color="accent" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: space.lg },
});
