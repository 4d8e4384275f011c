import { Stack } from '../../navigation/routes';
import { AppearanceScreen } from './AppearanceScreen';
import { strings } from './strings';

export const settingsScreens = (
  <Stack.Screen
    name="Appearance"
    component={AppearanceScreen}
    options={{ title: strings.appearance }}
  />
);
