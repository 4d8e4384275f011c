import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';

/** A label and its value, on one line where they fit. With no value it shows nothing. */
export function Fact({ label, value }: { label: string; value: ReactNode }): ReactNode {
  if (!value) return null;
  return (
    <Row wraps style={styles.fact}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="strong" selectable style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A value that wraps stays on the side where the other values are.
  fact: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1 },
  value: { maxWidth: '100%' },
});
