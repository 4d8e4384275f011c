import { Refusal, refusals } from '@mizan/domain/refusals';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Loading } from '../data/reads';
import { useWorkspace } from '../data/workspace';
import { EmptyState } from './EmptyState';
import { errorText } from './errorText';
import { common } from './strings';
import { useColors } from './theme';
import { space } from './tokens';

interface Props<Data> {
  /** Null data is a record that the replica does not have. */
  from: Loading<Data | null>;
  children(data: Data): ReactNode;
}

/** Shows its children once there is data, and until then why there is none. */
export function Loaded<Data>({ from: { data, error }, children }: Props<Data>): ReactNode {
  // A cached copy may outlive a fault, but not the server saying that it is gone or forbidden.
  const isWithdrawn = error instanceof Refusal && [403, 404].includes(refusals[error.code].status);
  if (data === undefined || isWithdrawn) return <NotLoaded error={error} />;
  if (data === null) return <NotLoaded error={new Refusal('notFound')} />;
  return children(data);
}

export function NotLoaded({ error }: { error: Error | null }): ReactNode {
  const colors = useColors();
  const { refresh } = useWorkspace();
  if (!error) {
    return (
      <ActivityIndicator aria-label={common.loading} color={colors.accent} style={styles.spinner} />
    );
  }

  const retry = { label: common.retry, onPress: refresh };
  return (
    <EmptyState
      glyph={CloudOff}
      title={common.couldNotLoad}
      hint={errorText(error)}
      nextStep={retry}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
