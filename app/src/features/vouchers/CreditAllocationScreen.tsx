import { Refusal } from '@mizan/domain/refusals';
import type { ReactNode } from 'react';
import type { Unpaid } from '../../data/replica/unpaidDocuments';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { UserError } from '../../ui/errorText';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { useEditor } from '../../ui/forms/useEditor';
import { Loaded } from '../../ui/Loaded';
import { recordTitle } from '../../ui/recordTitle';
import { common } from '../../ui/strings';
import { useUnpaid } from '../parties/queries';
import { AllocationEditor } from './AllocationEditor';
import { useAllocateCredit } from './queries';
import { strings } from './strings';
import { allocationFormSchema, allocationsOf } from './voucherForm';

export function CreditAllocationScreen({ route }: ScreenProps<'CreditAllocation'>): ReactNode {
  const { partyId, creditId } = route.params;
  return (
    <Loaded from={useUnpaid(partyId)}>
      {(unpaid) => <CreditForm creditId={creditId} unpaid={unpaid} />}
    </Loaded>
  );
}

function CreditForm({ creditId, unpaid }: { creditId: string; unpaid: Unpaid }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const allocateCredit = useAllocateCredit();
  const credit = unpaid.credits.find(({ id }) => id === creditId);
  const available = Math.abs(credit?.remaining ?? 0);
  const editor = useEditor(allocationFormSchema, {
    amount: available,
    paysOldestFirst: true,
    linkedIds: [],
  });

  const save = editor.submit(async (form) => {
    const allocations = allocationsOf(form, unpaid.debts);
    if (form.amount > available) throw new Refusal('exceedsCredit');
    if (allocations.length === 0) throw new UserError(strings.pickADocument);
    await allocateCredit({ creditId, allocations });
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card title={credit && recordTitle(credit, format)}>
        <Fact label={strings.unallocated} value={format.money(available)} />
        <NumberField
          control={editor.control}
          name="amount"
          kind="money"
          label={common.amount}
          endsTyping
        />
      </Card>
      <AllocationEditor unpaid={unpaid} side="debts" />
    </FormScreen>
  );
}
