import { Stack } from '../../navigation/routes';
import { ClosingEditorScreen } from './ClosingEditorScreen';
import { ClosingListScreen } from './ClosingListScreen';
import { ClosingScreen } from './ClosingScreen';
import { strings } from './strings';

export const drawerClosingScreens = (
  <Stack.Group>
    <Stack.Screen
      name="DrawerClosings"
      component={ClosingListScreen}
      options={{ title: strings.closing }}
    />
    <Stack.Screen
      name="DrawerClosing"
      component={ClosingScreen}
      options={{ title: strings.closing }}
    />
    <Stack.Screen
      name="DrawerClosingEditor"
      component={ClosingEditorScreen}
      options={{ title: strings.newClosing }}
    />
  </Stack.Group>
);
