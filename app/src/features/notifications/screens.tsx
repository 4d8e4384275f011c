import { Stack } from '../../navigation/routes';
import { NotificationListScreen } from './NotificationListScreen';
import { strings } from './strings';

export const notificationScreens = (
  <Stack.Screen
    name="Notifications"
    component={NotificationListScreen}
    options={{ title: strings.title }}
  />
);
