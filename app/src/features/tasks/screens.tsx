import { Stack } from '../../navigation/routes';
import { strings } from './strings';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TaskListScreen } from './TaskListScreen';
import { TaskScreen } from './TaskScreen';

export const taskScreens = (
  <Stack.Group>
    <Stack.Screen name="Tasks" component={TaskListScreen} options={{ title: strings.tasks }} />
    <Stack.Screen
      name="Task"
      component={TaskScreen}
      getId={({ params }) => params.id}
      options={{ title: strings.task }}
    />
    <Stack.Screen
      name="TaskEditor"
      component={TaskEditorScreen}
      options={({ route }) => ({ title: route.params.task ? strings.editTask : strings.newTask })}
    />
  </Stack.Group>
);
