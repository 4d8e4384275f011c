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
import { useParty, useUnpaid } from '../parties/queries';
import { AllocationEditor } from './AllocationEditor';
import { useSaveVoucher } from './queries';
import { sideSettledBy, voucherFormSchema } from './voucherForm';

const usualParty = { receipt: 'customer', payment: 'supplier' } as const;

export function VoucherEditorScreen({
  navigation,
  route,
}: ScreenProps<'VoucherEditor'>): ReactNode {
  const { type = 'receipt', allocations, ...initial } = route.params.initial ?? {};
  const [id] = useState(() => initial.id ?? newId());
  const saveVoucher = useSaveVoucher();
  const editor = useEditor(voucherFormSchema, {
    id,
    type,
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
  const partyId = useWatch({ control, name: 'partyId' }) ?? '';
  const unpaid = useUnpaid(partyId, id).data;
  const kind = useParty(initial.partyId).data?.kind ?? usualParty[type];

  const save = editor.submit(async (values) => {
    await saveVoucher(values);
    showSaved(navigation, 'voucher', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <PartyField
          control={control}
          name="partyId"
          kind={kind}
          onChange={() => form.setValue('linkedIds', [])}
        />
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={common.amount}
          endsTyping
        />
        <ChoiceField
          control={control}
          name="method"
          label={common.method}
          options={optionsOf(paymentMethods, methodNames)}
        />
        <BranchField control={control} name="branchId" />
        <TextField control={control} name="note" label={common.note} endsTyping />
      </Card>
      {unpaid && <AllocationEditor unpaid={unpaid} side={sideSettledBy(type, kind)} />}
    </FormScreen>
  );
}
