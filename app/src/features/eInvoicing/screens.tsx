import { Stack } from '../../navigation/routes';
import { CorrectionScreen } from './CorrectionScreen';
import { EInvoiceListScreen } from './EInvoiceListScreen';
import { EInvoicingScreen } from './EInvoicingScreen';
import { PortalCodeScreen } from './PortalCodeScreen';
import { codeWords, strings } from './strings';

export const eInvoicingScreens = (
  <Stack.Group>
    <Stack.Screen
      name="EInvoicing"
      component={EInvoicingScreen}
      options={{ title: strings.title }}
    />
    <Stack.Screen
      name="PortalCode"
      component={PortalCodeScreen}
      options={({ route }) => ({ title: codeWords[route.params.purpose].title })}
    />
    <Stack.Screen
      name="EInvoices"
      component={EInvoiceListScreen}
      options={{ title: strings.sentDocuments }}
    />
    <Stack.Screen
      name="EInvoiceCorrection"
      component={CorrectionScreen}
      options={{ title: strings.correct }}
    />
  </Stack.Group>
);
