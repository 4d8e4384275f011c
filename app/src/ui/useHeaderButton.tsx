import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ComponentProps } from 'react';
import { IconButton } from './Button';

/** Puts a button in the screen's header. Pass false where the user's role has none. */
export function useHeaderButton(button: ComponentProps<typeof IconButton> | false): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: button ? () => <IconButton {...button} /> : undefined });
  }, [navigation, button]);
}
