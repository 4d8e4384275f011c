import { Stack } from '../../navigation/routes';
import { ReturnEditorScreen } from './ReturnEditorScreen';
import { CreditNoteListScreen, SupplierReturnListScreen } from './ReturnListScreen';
import { CreditNoteScreen, SupplierReturnScreen } from './ReturnScreen';
import { purchaseWords, saleWords, strings } from './strings';
import { VoidEditorScreen } from './VoidEditorScreen';

export const returnScreens = (
  <Stack.Group>
    <Stack.Screen
      name="CreditNotes"
      component={CreditNoteListScreen}
      options={{ title: saleWords.all }}
    />
    <Stack.Screen
      name="CreditNote"
      component={CreditNoteScreen}
      options={{ title: saleWords.one }}
    />
    <Stack.Screen
      name="SupplierReturns"
      component={SupplierReturnListScreen}
      options={{ title: purchaseWords.all }}
    />
    <Stack.Screen
      name="SupplierReturn"
      component={SupplierReturnScreen}
      options={{ title: purchaseWords.one }}
    />
    <Stack.Screen
      name="ReturnEditor"
      component={ReturnEditorScreen}
      options={{ title: strings.newReturn }}
    />
    <Stack.Screen
      name="VoidEditor"
      component={VoidEditorScreen}
      options={{ title: strings.void }}
    />
  </Stack.Group>
);
