import { Stack } from '../../navigation/routes';
import { OrderScreen } from './OrderScreen';
import { strings } from './strings';

export const orderScreens = (
  <Stack.Screen
    name="Order"
    component={OrderScreen}
    // A screen for each order, so that an open product picker never matches another order's line.
    getId={({ params }) => params.id}
    options={{ title: strings.order }}
  />
);
