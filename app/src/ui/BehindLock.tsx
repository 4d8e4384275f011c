import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** What the app lock is showing in place of the app, if anything. */
export const LockCoverContext = createContext<ReactElement | null>(null);

export function useIsCovered(): boolean {
  return useContext(LockCoverContext) !== null;
}

/**
 * Hides its children under the lock but keeps them mounted, so nothing typed is lost.
 * A Modal is drawn above the whole app, so each one needs this inside it.
 */
export function BehindLock({ children }: { children: ReactNode }): ReactNode {
  const cover = useContext(LockCoverContext);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={cover !== null}
        style={[styles.content, cover && styles.hidden]}
      >
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
