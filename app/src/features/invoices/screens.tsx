import { Stack } from '../../navigation/routes';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';
import { InvoiceListScreen } from './InvoiceListScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { strings } from './strings';

export const invoiceScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Invoices"
      component={InvoiceListScreen}
      options={{ title: strings.invoices }}
    />
    <Stack.Screen name="Invoice" component={InvoiceScreen} options={{ title: strings.invoice }} />
    <Stack.Screen
      name="InvoiceEditor"
      component={InvoiceEditorScreen}
      options={({ route }) => ({
        title: route.params.initial?.id ? strings.editInvoice : strings.newInvoice,
      })}
    />
  </Stack.Group>
);
