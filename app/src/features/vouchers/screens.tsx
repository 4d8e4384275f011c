import { Stack } from '../../navigation/routes';
import { recordKindNames } from '../documents/strings';
import { strings } from './strings';
import { VoucherEditorScreen } from './VoucherEditorScreen';
import { VoucherListScreen } from './VoucherListScreen';
import { VoucherScreen } from './VoucherScreen';

export const voucherScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Vouchers"
      component={VoucherListScreen}
      options={{ title: strings.receipts }}
    />
    <Stack.Screen name="Voucher" component={VoucherScreen} options={{ title: strings.voucher }} />
    <Stack.Screen
      name="VoucherEditor"
      component={VoucherEditorScreen}
      options={{ title: recordKindNames.receipt }}
    />
  </Stack.Group>
);
