import { Stack } from '../../navigation/routes';
import { OrderScreen } from './OrderScreen';
import { strings } from './strings';

export const orderScreens = (
  <Stack.Screen name="Order" component={OrderScreen} options={{ title: strings.order }} />
);
