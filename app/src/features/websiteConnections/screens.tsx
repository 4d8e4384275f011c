import { Stack } from '../../navigation/routes';
import { ConnectionEditorScreen } from './ConnectionEditorScreen';
import { ConnectionListScreen } from './ConnectionListScreen';
import { ConnectionScreen } from './ConnectionScreen';
import { strings } from './strings';

export const websiteConnectionScreens = (
  <Stack.Group>
    <Stack.Screen
      name="WebsiteConnections"
      component={ConnectionListScreen}
      options={{ title: strings.connections }}
    />
    <Stack.Screen
      name="WebsiteConnection"
      component={ConnectionScreen}
      options={{ title: strings.connection }}
    />
    <Stack.Screen
      name="WebsiteConnectionEditor"
      component={ConnectionEditorScreen}
      options={({ route }) => ({
        title: route.params.connection ? strings.editConnection : strings.newConnection,
      })}
    />
  </Stack.Group>
);
