import type { InvoiceInput } from '@mizan/domain/api/invoices';
import { useState, type ReactNode } from 'react';
import { useDefaultBranchId, useProfile } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { UserError } from '../../ui/errorText';
import { useFormat } from '../../ui/format';
import { FormScreen } from '../../ui/forms/FormScreen';
import { useEditor } from '../../ui/forms/useEditor';
import { Loaded } from '../../ui/Loaded';
import { BestSellerTiles } from '../counter/BestSellerTiles';
import { changeOf } from '../counter/change';
import { CustomerAndBranch } from '../counter/CustomerAndBranch';
import { strings as counterStrings } from '../counter/strings';
import {
  documentFormSchema,
  toDocumentForm,
  totalsOf,
  type FormLine,
} from '../documents/documentForm';
import { DocumentOptions } from '../documents/DocumentOptions';
import { LinesEditor } from '../documents/LinesEditor';
import { PaymentEditor } from '../documents/PaymentEditor';
import { useFormLines } from '../documents/queries';
import { RunningTotal } from '../documents/RunningTotal';
import { strings as documentStrings } from '../documents/strings';
import { SaleProblemBanner } from '../eInvoicing/SaleProblemBanner';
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
  const format = useFormat();
  const { company } = useProfile();
  const branchId = useDefaultBranchId();
  const saving = useSaveInvoice(initial.soldAt, initial.orderId);
  const [startingValues] = useState(() => toDocumentForm({ branchId, ...initial }, lines, company));
  const editor = useEditor(documentFormSchema, startingValues);
  // An order or a draft is opened for its lines, which the tiles would push off a small screen.
  const Shortcuts = lines.length === 0 ? BestSellerTiles : undefined;

  const issue = editor.submit(async (form) => {
    const change = changeOf(form, totalsOf(form).total);
    if (change < 0) throw new UserError(counterStrings.stillDue(format.money(-change)));
    if (!(await saving.issue(form))) return;
    const isNewSale = !initial.id && !initial.orderId;
    if (!isNewSale) return showSaved(navigation, 'invoice', form.id);

    const justSold = { branchId: form.branchId, change };
    navigation.replace('Invoice', { id: form.id, justSold });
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
      <CustomerAndBranch />
      {company.eInvoicing && <SaleProblemBanner />}
      <LinesEditor priceOf={(product) => product.price} Shortcuts={Shortcuts} />
      <PaymentEditor whenCash={<ChangeDue />} />
      <DocumentOptions />
      <Button look="plain" label={documentStrings.keepDraft} onPress={keepDraft} />
    </FormScreen>
  );
}
