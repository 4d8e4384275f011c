import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout';
import { useHasLargeText } from '../useHasLargeText';

/** Words, with a figure or a control at their end. Large text puts that under them. */
export function SplitRow({ end, children }: { end: ReactNode; children: ReactNode }): ReactNode {
  if (useHasLargeText()) {
    return (
      <Column gap="xs">
        <Column>{children}</Column>
        <Row gap="sm" wraps>
          {end}
        </Row>
      </Column>
    );
  }
  return (
    <Row>
      <Column fills>{children}</Column>
      <Column style={styles.end}>{end}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', maxWidth: '70%' },
});
