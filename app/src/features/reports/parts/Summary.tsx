import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../ui/layout';
import { space } from '../../../ui/tokens';

/** The totals above a paged report's rows. */
export function Summary({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="lg" style={styles.summary}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg },
});
