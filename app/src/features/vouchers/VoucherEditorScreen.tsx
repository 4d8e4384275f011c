import { paymentMethods } from '@mizan/domain/accounts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '../../data/ids';
import { useDefaultBranchId } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { BranchField } from '../../ui/forms/BranchField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { common, methodNames } from '../../ui/strings';
import { PartyField } from '../parties/PartyField';
import { AllocationEditor } from './AllocationEditor';
import { useSaveVoucher, useUnpaid } from './queries';
import { toVoucherInput, voucherFormSchema } from './voucherForm';

export function VoucherEditorScreen({
  navigation,
  route,
}: ScreenProps<'VoucherEditor'>): ReactNode {
  const { allocations, ...initial } = route.params.initial ?? {};
  const [id] = useState(() => initial.id ?? newId());
  const saveVoucher = useSaveVoucher();
  const editor = useEditor(voucherFormSchema, {
    id,
    type: 'receipt',
    branchId: useDefaultBranchId(),
    partyId: undefined,
    amount: undefined,
    method: 'cash',
    note: '',
    ...initial,
    paysOldestFirst: allocations === undefined,
    linkedIds: allocations?.map(({ documentId }) => documentId) ?? [],
  });
  const { control, form } = editor;
  const unpaid = useUnpaid(useWatch({ control, name: 'partyId' }) ?? '', id);

  const save = editor.submit(async (values) => {
    await saveVoucher(toVoucherInput(values, unpaid));
    showSaved(navigation, 'voucher', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <PartyField
          control={control}
          name="partyId"
          kind="customer"
          onChange={() => form.setValue('linkedIds', [])}
        />
        <NumberField control={control} name="amount" kind="money" label={common.amount} />
        <ChoiceField
          control={control}
          name="method"
          label={common.method}
          options={optionsOf(paymentMethods, methodNames)}
        />
        <BranchField control={control} name="branchId" />
        <TextField control={control} name="note" label={common.note} />
      </Card>
      {unpaid.length > 0 && <AllocationEditor unpaid={unpaid} />}
    </FormScreen>
  );
}
