import { Stack } from '../../navigation/routes';
import { LeaveEditorScreen } from './LeaveEditorScreen';
import { LeaveListScreen } from './LeaveListScreen';
import { LeaveQueueScreen } from './LeaveQueueScreen';
import { LeaveScreen } from './LeaveScreen';
import { strings } from './strings';

export const leaveScreens = (
  <Stack.Group>
    <Stack.Screen
      name="LeaveQueue"
      component={LeaveQueueScreen}
      options={{ title: strings.queue }}
    />
    <Stack.Screen
      name="LeaveRequests"
      component={LeaveListScreen}
      options={{ title: strings.leave }}
    />
    <Stack.Screen
      name="LeaveRequest"
      component={LeaveScreen}
      options={{ title: strings.request }}
    />
    <Stack.Screen
      name="LeaveEditor"
      component={LeaveEditorScreen}
      options={{ title: strings.request }}
    />
  </Stack.Group>
);
