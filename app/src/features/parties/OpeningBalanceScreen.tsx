import { amount, flag } from '@mizan/domain/api/fields';
import { openingBalanceInputSchema, type OpeningBalance } from '@mizan/domain/api/openingBalances';
import type { Party } from '@mizan/domain/api/parties';
import { owedToCompany } from '@mizan/domain/balances';
import { negate } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useDefaultBranchId, useToday } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { BranchField } from '../../ui/forms/BranchField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DayField } from '../../ui/forms/DayField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { useEditor } from '../../ui/forms/useEditor';
import { Loaded } from '../../ui/Loaded';
import { common } from '../../ui/strings';
import { useOpeningBalance, useParty, useSetOpeningBalance } from './queries';
import { strings } from './strings';

// The number pad has no minus sign, so the side is chosen in words.
const formSchema = openingBalanceInputSchema.shape({
  amount: amount.required('required'),
  owesUs: flag.required(),
});
const sides = [
  { value: true, label: strings.owes },
  { value: false, label: strings.isOwed },
];

export function OpeningBalanceScreen({ route }: ScreenProps<'OpeningBalance'>): ReactNode {
  const party = useParty(route.params.partyId).data;
  return (
    <Loaded from={useOpeningBalance(route.params.partyId)}>
      {(standing) => party && <OpeningBalanceForm party={party} standing={standing} />}
    </Loaded>
  );
}

function OpeningBalanceForm({
  party,
  standing,
}: {
  party: Party;
  standing: OpeningBalance;
}): ReactNode {
  const navigation = useAppNavigation();
  const setOpeningBalance = useSetOpeningBalance(party.id);
  const today = useToday();
  const defaultBranchId = useDefaultBranchId();
  const editor = useEditor(formSchema, {
    amount: Math.abs(standing.amount),
    owesUs: party.kind === 'customer' ? standing.amount >= 0 : standing.amount < 0,
    date: standing.date ?? today,
    branchId: standing.branchId ?? defaultBranchId,
  });
  const { control } = editor;

  const save = editor.submit(async ({ owesUs, ...input }) => {
    const owed = owesUs ? input.amount : negate(input.amount);
    await setOpeningBalance({ ...input, amount: owedToCompany(party.kind, owed) });
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card title={party.name}>
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={common.amount}
          endsTyping
          hint={strings.openingHint}
          whenEmpty={0}
        />
        <ChoiceField control={control} name="owesUs" label={strings.openingSide} options={sides} />
        <DayField control={control} name="date" label={common.date} />
        <BranchField control={control} name="branchId" />
      </Card>
    </FormScreen>
  );
}
