import type { InvoiceInput } from '@mizan/domain/api/invoices';
import { useState, type ReactNode } from 'react';
import { useDefaultBranchId, useProfile } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { BranchField } from '../../ui/forms/BranchField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { useEditor } from '../../ui/forms/useEditor';
import { Loaded } from '../../ui/Loaded';
import { documentFormSchema, toDocumentForm, type FormLine } from '../documents/documentForm';
import { DocumentOptions } from '../documents/DocumentOptions';
import { LinesEditor } from '../documents/LinesEditor';
import { PaymentEditor } from '../documents/PaymentEditor';
import { useFormLines } from '../documents/queries';
import { RunningTotal } from '../documents/RunningTotal';
import { strings as documentStrings } from '../documents/strings';
import { SaleProblemBanner } from '../eInvoicing/SaleProblemBanner';
import { PartyField } from '../parties/PartyField';
import { ChangeDue } from './ChangeDue';
import { RunningChargeDifference } from './ChargeDifference';
import { strings } from './strings';
import { useSaveInvoice } from './useSaveInvoice';

export function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactNode {
  const { initial = {} } = route.params;
  return (
    <Loaded from={useFormLines(initial.lines ?? [])}>
      {(lines) => <InvoiceEditor initial={initial} lines={lines} />}
    </Loaded>
  );
}

function InvoiceEditor({
  initial,
  lines,
}: {
  initial: Partial<InvoiceInput>;
  lines: FormLine[];
}): ReactNode {
  const navigation = useAppNavigation();
  const { company } = useProfile();
  const branchId = useDefaultBranchId();
  const saving = useSaveInvoice(initial.soldAt, initial.orderId);
  const [startingValues] = useState(() => toDocumentForm({ branchId, ...initial }, lines, company));
  const editor = useEditor(documentFormSchema, startingValues);

  const issue = editor.submit(async (form) => {
    if (await saving.issue(form)) showSaved(navigation, 'invoice', form.id);
  });

  const keepDraft = editor.submit(async (form) => {
    await saving.keepDraft(form);
    showSaved(navigation, 'invoice', form.id);
  });

  return (
    <FormScreen
      editor={editor}
      onSave={issue}
      saveLabel={strings.issue}
      summary={
        <>
          {initial.orderId && <RunningChargeDifference orderId={initial.orderId} />}
          <RunningTotal />
        </>
      }
    >
      <Card>
        <PartyField
          control={editor.control}
          name="partyId"
          kind="customer"
          noneLabel={documentStrings.cashSale}
        />
        <BranchField control={editor.control} name="branchId" />
      </Card>
      {company.eInvoicing && <SaleProblemBanner />}
      <LinesEditor priceOf={(product) => product.price} />
      <PaymentEditor whenCash={<ChangeDue />} />
      <DocumentOptions />
      <Button look="plain" label={documentStrings.keepDraft} onPress={keepDraft} />
    </FormScreen>
  );
}
