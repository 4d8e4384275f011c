import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '../data/workspace';
import { useColors } from './theme';
import { FLOATING_BUTTON_ROOM, space } from './tokens';
import { useAction } from './useAction';

interface Scrolling {
  refreshControl: ReactElement<RefreshControlProps>;
  /** Clears the floating button in a tab, and the home bar elsewhere. */
  paddingBottom: number;
}

/** What every scrolling screen and list has in common. */
export function useScrolling(): Scrolling {
  const { accent } = useColors();
  const { refresh } = useWorkspace();
  const { run, isBusy } = useAction();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={() => run(refresh)}
        tintColor={accent}
        colors={[accent]}
      />
    ),
    paddingBottom: isInTab ? FLOATING_BUTTON_ROOM : insets.bottom + space.lg,
  };
}
