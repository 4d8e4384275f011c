import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SERVER } from '../../data/queryCache';
import { useWorkspace } from '../../data/workspace';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { CrashBoundary } from './CrashBoundary';
import { strings } from './strings';

/** A navigator's `screenLayout`. When one screen crashes, the others and the sync carry on. */
export function guardScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <CrashBoundary fallback={(retry) => <ScreenCrashed retry={retry} />}>{children}</CrashBoundary>
  );
}

function ScreenCrashed({ retry }: { retry(): void }): ReactNode {
  const navigation = useNavigation();
  const { queryClient } = useWorkspace();
  // A saved answer from before an update may be the cause, and would crash the screen every time.
  useEffect(
    () => queryClient.removeQueries({ queryKey: [SERVER], type: 'inactive' }),
    [queryClient],
  );

  // A tab stays mounted when it is left, so only trying again can mend it.
  const canClose = navigation.getState()?.type === 'stack' && navigation.canGoBack();
  const nextStep = canClose
    ? { label: strings.goBack, onPress: navigation.goBack }
    : { label: common.retry, onPress: retry };
  return (
    <Screen>
      <EmptyState
        glyph={TriangleAlert}
        tone="warning"
        title={strings.screenCrashed}
        hint={strings.queueIsSafe}
        nextStep={nextStep}
      />
    </Screen>
  );
}
