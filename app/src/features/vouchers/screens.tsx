import { Stack } from '../../navigation/routes';
import { CreditAllocationScreen } from './CreditAllocationScreen';
import { strings, wordsOfType } from './strings';
import { VoucherEditorScreen } from './VoucherEditorScreen';
import { VoucherListScreen } from './VoucherListScreen';
import { VoucherScreen } from './VoucherScreen';

export const voucherScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Vouchers"
      component={VoucherListScreen}
      options={({ route }) => ({ title: wordsOfType[route.params.type].all })}
    />
    <Stack.Screen name="Voucher" component={VoucherScreen} options={{ title: strings.voucher }} />
    <Stack.Screen
      name="VoucherEditor"
      component={VoucherEditorScreen}
      options={({ route }) => {
        const { id, type = 'receipt' } = route.params.initial ?? {};
        return { title: id ? strings.edit : wordsOfType[type].add };
      }}
    />
    <Stack.Screen
      name="CreditAllocation"
      component={CreditAllocationScreen}
      options={{ title: strings.allocateCredit }}
    />
  </Stack.Group>
);
