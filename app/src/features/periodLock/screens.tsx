import { Stack } from '../../navigation/routes';
import { PeriodLockScreen } from './PeriodLockScreen';
import { strings } from './strings';

export const periodLockScreens = (
  <Stack.Screen name="PeriodLock" component={PeriodLockScreen} options={{ title: strings.title }} />
);
