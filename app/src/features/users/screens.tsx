import { Stack } from '../../navigation/routes';
import { OwnNameScreen } from './OwnNameScreen';
import { strings } from './strings';
import { UserDeactivationScreen } from './UserDeactivationScreen';
import { UserEditorScreen } from './UserEditorScreen';
import { UserListScreen } from './UserListScreen';
import { UserScreen } from './UserScreen';

export const userScreens = (
  <Stack.Group>
    <Stack.Screen name="Users" component={UserListScreen} options={{ title: strings.users }} />
    <Stack.Screen
      name="UserEditor"
      component={UserEditorScreen}
      options={({ route }) => ({ title: route.params.user ? strings.editUser : strings.invite })}
    />
    <Stack.Screen name="User" component={UserScreen} options={{ title: strings.user }} />
    <Stack.Screen
      name="UserDeactivation"
      component={UserDeactivationScreen}
      options={{ title: strings.deactivate }}
    />
    <Stack.Screen name="OwnName" component={OwnNameScreen} options={{ title: strings.ownName }} />
  </Stack.Group>
);
