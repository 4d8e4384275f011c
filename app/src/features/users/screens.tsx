import { Stack } from '../../navigation/routes';
import { strings } from './strings';
import { UserEditorScreen } from './UserEditorScreen';
import { UserListScreen } from './UserListScreen';

export const userScreens = (
  <Stack.Group>
    <Stack.Screen name="Users" component={UserListScreen} options={{ title: strings.users }} />
    <Stack.Screen
      name="UserEditor"
      component={UserEditorScreen}
      options={({ route }) => ({ title: route.params.user ? strings.editUser : strings.invite })}
    />
  </Stack.Group>
);
