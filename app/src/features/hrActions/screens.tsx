import { Stack } from '../../navigation/routes';
import { HrActionEditorScreen } from './HrActionEditorScreen';
import { HrActionListScreen } from './HrActionListScreen';
import { HrActionScreen } from './HrActionScreen';
import { strings } from './strings';

export const hrActionScreens = (
  <Stack.Group>
    <Stack.Screen
      name="HrActions"
      component={HrActionListScreen}
      options={{ title: strings.hrActions }}
    />
    <Stack.Screen
      name="HrAction"
      component={HrActionScreen}
      options={{ title: strings.hrAction }}
    />
    <Stack.Screen
      name="HrActionEditor"
      component={HrActionEditorScreen}
      options={{ title: strings.add }}
    />
  </Stack.Group>
);
