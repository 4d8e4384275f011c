import { Stack } from '../../navigation/routes';
import { StockAdjustmentScreen } from './StockAdjustmentScreen';
import { strings } from './strings';

export const stockScreens = (
  <Stack.Screen
    name="StockAdjustment"
    component={StockAdjustmentScreen}
    options={{ title: strings.adjustment, animation: 'slide_from_bottom' }}
  />
);
