import { Stack } from '../../navigation/routes';
import { BillEditorScreen } from './BillEditorScreen';
import { BillListScreen } from './BillListScreen';
import { BillScreen } from './BillScreen';
import { strings } from './strings';

export const billScreens = (
  <Stack.Group>
    <Stack.Screen name="Bills" component={BillListScreen} options={{ title: strings.bills }} />
    <Stack.Screen name="Bill" component={BillScreen} options={{ title: strings.bill }} />
    <Stack.Screen
      name="BillEditor"
      component={BillEditorScreen}
      options={({ route }) => ({
        title: route.params.initial?.id ? strings.editBill : strings.newBill,
      })}
    />
  </Stack.Group>
);
