import { Stack } from '../../navigation/routes';
import { CalendarScreen } from './CalendarScreen';
import { EventEditorScreen } from './EventEditorScreen';
import { EventScreen } from './EventScreen';
import { strings } from './strings';

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Calendar"
      component={CalendarScreen}
      options={{ title: strings.calendar }}
    />
    <Stack.Screen name="Event" component={EventScreen} options={{ title: strings.event }} />
    <Stack.Screen
      name="EventEditor"
      component={EventEditorScreen}
      options={({ route }) => ({
        title: route.params.event ? strings.editEvent : strings.newEvent,
      })}
    />
  </Stack.Group>
);
