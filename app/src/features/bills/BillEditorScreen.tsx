import type { BillInput } from '@mizan/domain/api/bills';
import type { Product } from '@mizan/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useDefaultBranchId, useProfile } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { BranchField } from '../../ui/forms/BranchField';
import { DayField } from '../../ui/forms/DayField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Loaded } from '../../ui/Loaded';
import type { FormLine } from '../documents/documentForm';
import { DocumentOptions } from '../documents/DocumentOptions';
import { LinesEditor } from '../documents/LinesEditor';
import { PaymentEditor } from '../documents/PaymentEditor';
import { useFormLines } from '../documents/queries';
import { RunningTotal } from '../documents/RunningTotal';
import { strings as documentStrings } from '../documents/strings';
import { PartyField } from '../parties/PartyField';
import { billFormSchema, toBillForm, toBillInput } from './billForm';
import { PrintedVatField } from './PrintedVatField';
import { useSaveBill } from './queries';
import { strings } from './strings';

/** Staff are not sent costs. */
const costOf = (product: Product): number | undefined => product.cost;

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>): ReactNode {
  const { initial = {} } = route.params;
  return (
    <Loaded from={useFormLines(initial.lines ?? [])}>
      {(lines) => <BillEditor initial={initial} lines={lines} />}
    </Loaded>
  );
}

function BillEditor({
  initial,
  lines,
}: {
  initial: Partial<BillInput>;
  lines: FormLine[];
}): ReactNode {
  const navigation = useAppNavigation();
  const { company } = useProfile();
  const branchId = useDefaultBranchId();
  const saveBill = useSaveBill();
  const [startingValues] = useState(() => toBillForm({ branchId, ...initial }, lines, company));
  const editor = useEditor(billFormSchema, startingValues);
  const { control } = editor;

  const saveAs = (status: BillInput['status']): (() => void) =>
    editor.submit(async (form) => {
      await saveBill(toBillInput(form, status));
      showSaved(navigation, 'bill', form.id);
    });

  return (
    <FormScreen
      editor={editor}
      onSave={saveAs('received')}
      saveLabel={strings.receive}
      summary={<RunningTotal />}
    >
      <Card>
        <PartyField
          control={control}
          name="partyId"
          kind="supplier"
          noneLabel={documentStrings.cashPurchase}
        />
        <BranchField control={control} name="branchId" />
      </Card>
      <LinesEditor priceOf={costOf} opensPrices />
      <Card>
        <TextField
          control={control}
          name="supplierNumber"
          kind="code"
          label={strings.supplierNumber}
          isNullable
        />
        <DayField control={control} name="supplierDate" label={strings.supplierDate} isNullable />
        <PrintedVatField />
      </Card>
      <PaymentEditor />
      <DocumentOptions />
      <Button look="plain" label={documentStrings.keepDraft} onPress={saveAs('draft')} />
    </FormScreen>
  );
}
