import { Stack } from '../../navigation/routes';
import { LockSettingScreen } from './LockSettingScreen';
import { strings } from './strings';

export const lockScreens = (
  <Stack.Screen
    name="LockSetting"
    component={LockSettingScreen}
    options={{ title: strings.title }}
  />
);
