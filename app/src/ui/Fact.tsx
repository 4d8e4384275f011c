import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';

/** A label and its value, on one line where they fit. With no value it shows nothing. */
export function Fact({ label, value }: { label: string; value: ReactNode }): ReactNode {
  if (!value) return null;
  return (
    <Row wraps style={styles.fact}>
      <Text color="muted">{label}</Text>
      {typeof value === 'string' ? (
        <Text variant="strong" selectable>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: 'space-between', rowGap: 0 },
});
