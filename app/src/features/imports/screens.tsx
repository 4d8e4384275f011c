import { Stack } from '../../navigation/routes';
import { ImportScreen } from './ImportScreen';
import { strings } from './strings';

export const importScreens = (
  <Stack.Screen name="Import" component={ImportScreen} options={{ title: strings.title }} />
);
