import {
  cashAndBank,
  moneyMoveInputSchema,
  moneyMoveKinds,
  sidesOfMove,
  type MoneyMoveInput,
} from '@mizan/domain/api/moneyMoves';
import { accountNames, moveNames } from '@mizan/domain/bookWords';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../data/phone';
import { useDefaultBranchId, useToday } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { BranchField } from '../../ui/forms/BranchField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DayField } from '../../ui/forms/DayField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { useMoneyBalances, useMoveMoney } from './queries';
import { moveHints, strings } from './strings';

// A fee typed for a card settlement is dropped when the kind changes, since its field is gone.
const formSchema = moneyMoveInputSchema.transform((values: MoneyMoveInput) =>
  values.kind === 'cardSettlement' ? values : { ...values, fee: 0 },
);

export function MoneyMoveEditorScreen({
  navigation,
  route,
}: ScreenProps<'MoneyMoveEditor'>): ReactNode {
  const device = useDevice();
  const format = useFormat();
  const moveMoney = useMoveMoney();
  const editor = useEditor(formSchema, {
    kind: 'deposit',
    branchId: useDefaultBranchId(),
    account: 'bank',
    amount: undefined,
    fee: undefined,
    date: useToday(),
    note: '',
    ...route.params.initial,
  });
  const { control } = editor;
  const [kind, branchId, account] = useWatch({ control, name: ['kind', 'branchId', 'account'] });
  const { from, to } = sidesOfMove[kind];
  const source = useMoneyBalances(branchId).find((flow) => flow.account === (from ?? account));

  const save = editor.submit(async (input) => {
    const { id } = await moveMoney(input);
    device.signalSuccess();
    showSaved(navigation, 'moneyMove', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <ChoiceField
          control={control}
          name="kind"
          label={strings.kind}
          hint={moveHints[kind]}
          options={optionsOf(moneyMoveKinds, moveNames)}
        />
      </Card>
      <Card>
        <BranchField control={control} name="branchId" />
        {!(from && to) && (
          <ChoiceField
            control={control}
            name="account"
            label={from ? strings.to : strings.from}
            options={optionsOf(cashAndBank, accountNames)}
          />
        )}
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={kind === 'cardSettlement' ? strings.cardTakings : common.amount}
          hint={
            source && strings.balanceOf(accountNames[source.account], format.money(source.closing))
          }
        />
        {kind === 'cardSettlement' && (
          <NumberField
            control={control}
            name="fee"
            kind="money"
            label={strings.fee}
            whenEmpty={0}
          />
        )}
        <DayField control={control} name="date" label={common.date} />
        <TextField control={control} name="note" label={common.note} endsTyping />
      </Card>
    </FormScreen>
  );
}
