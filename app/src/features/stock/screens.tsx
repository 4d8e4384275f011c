import { Stack } from '../../navigation/routes';
import { LowStockScreen } from './LowStockScreen';
import { PostedAdjustmentScreen } from './PostedAdjustmentScreen';
import { StockAdjustmentScreen } from './StockAdjustmentScreen';
import { StockHistoryScreen } from './StockHistoryScreen';
import { strings } from './strings';
import { TransferEditorScreen } from './TransferEditorScreen';
import { TransferListScreen } from './TransferListScreen';
import { TransferScreen } from './TransferScreen';

export const stockScreens = (
  <Stack.Group>
    <Stack.Screen
      name="StockAdjustment"
      component={StockAdjustmentScreen}
      options={{ title: strings.adjustment, animation: 'slide_from_bottom' }}
    />
    <Stack.Screen
      name="PostedAdjustment"
      component={PostedAdjustmentScreen}
      options={{ title: strings.adjustment }}
    />
    <Stack.Screen
      name="StockHistory"
      component={StockHistoryScreen}
      options={({ route }) => ({ title: strings.historyOf(route.params.product.name) })}
    />
    <Stack.Screen
      name="LowStock"
      component={LowStockScreen}
      options={{ title: strings.lowStock }}
    />
    <Stack.Screen
      name="StockTransfers"
      component={TransferListScreen}
      options={{ title: strings.transfers }}
    />
    <Stack.Screen
      name="StockTransfer"
      component={TransferScreen}
      options={{ title: strings.transfer }}
    />
    <Stack.Screen
      name="StockTransferEditor"
      component={TransferEditorScreen}
      options={{ title: strings.newTransfer }}
    />
  </Stack.Group>
);
