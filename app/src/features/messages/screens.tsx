import { Stack } from '../../navigation/routes';
import { strings } from './strings';
import { ThreadScreen } from './ThreadScreen';

export const messageScreens = (
  <Stack.Screen
    name="MessageThread"
    component={ThreadScreen}
    // A screen for each thread, so that a half-typed reply never moves to another customer.
    getId={({ params }) => params.id}
    options={{ title: strings.thread }}
  />
);
