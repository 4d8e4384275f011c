import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from './layout';
import { OfflineBar } from './OfflineBar';
import { space } from './tokens';
import { useScrolling } from './useScrolling';

interface Props {
  /** Stays in place above what scrolls: its filters. */
  controls?: ReactNode;
  children: ReactNode;
}

/** A screen to read: it scrolls, pulls to refresh, and says when the phone is offline. */
export function Screen({ controls, children }: Props): ReactNode {
  const { refreshControl, paddingBottom } = useScrolling();
  return (
    <Column fills>
      <OfflineBar />
      {controls}
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.lg },
});
