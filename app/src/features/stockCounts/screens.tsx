import { Stack } from '../../navigation/routes';
import { CountEditorScreen } from './CountEditorScreen';
import { CountListScreen } from './CountListScreen';
import { CountScreen } from './CountScreen';
import { strings } from './strings';

export const stockCountScreens = (
  <Stack.Group>
    <Stack.Screen
      name="StockCounts"
      component={CountListScreen}
      options={{ title: strings.counts }}
    />
    <Stack.Screen name="StockCount" component={CountScreen} options={{ title: strings.count }} />
    <Stack.Screen
      name="StockCountEditor"
      component={CountEditorScreen}
      options={{ title: strings.counting }}
    />
  </Stack.Group>
);
