import { Stack } from '../../navigation/routes';
import { OutboxScreen } from './OutboxScreen';
import { strings } from './strings';

export const outboxScreens = (
  <Stack.Screen name="Outbox" component={OutboxScreen} options={{ title: strings.title }} />
);
