import { paymentMethods } from '@mizan/domain/accounts';
import { sumOf } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import { DayField } from '../../ui/forms/DayField';
import { NumberField } from '../../ui/forms/NumberField';
import { optionsOf } from '../../ui/options';
import { methodNames } from '../../ui/strings';
import { Tappable } from '../../ui/Tappable';
import { paidByOf, type DocumentForm, type PaidBy } from './documentForm';
import { strings } from './strings';
import { useFormTotals } from './useFormTotals';

const labels: Record<PaidBy, string> = {
  ...methodNames,
  credit: strings.onCredit,
  split: strings.split,
};

/** `whenCash` shows while any of the total is paid in cash. */
export function PaymentEditor({ whenCash }: { whenCash?: ReactNode }): ReactNode {
  const { control, setValue } = useFormContext<DocumentForm>();
  const [chosen, partyId] = useWatch({ control, name: ['paidBy', 'partyId'] });
  const paidBy = paidByOf({ paidBy: chosen, partyId });
  const ways: PaidBy[] = partyId
    ? ['credit', ...paymentMethods, 'split']
    : [...paymentMethods, 'split'];
  const mayOwe = Boolean(partyId) && (paidBy === 'credit' || paidBy === 'split');

  return (
    <Card title={strings.payment}>
      <ChoiceInput
        options={optionsOf(ways, labels)}
        value={paidBy}
        onChange={(way) => setValue('paidBy', way, { shouldDirty: true })}
      />
      {paidBy === 'cash' && whenCash}
      {paidBy === 'split' && <SplitPayments whenCash={whenCash} />}
      {mayOwe && <DayField control={control} name="dueDate" label={strings.dueDate} isNullable />}
    </Card>
  );
}

function SplitPayments({ whenCash }: { whenCash: ReactNode }): ReactNode {
  const format = useFormat();
  const { control, setValue } = useFormContext<DocumentForm>();
  const split = useWatch({ control, name: 'split' });
  const outstanding = useFormTotals().total - sumOf(paymentMethods, (method) => split[method] || 0);

  return (
    <>
      {paymentMethods.map((method) => (
        <NumberField
          key={method}
          control={control}
          name={`split.${method}`}
          kind="money"
          label={methodNames[method]}
          whenEmpty={0}
          end={
            outstanding > 0 &&
            !split[method] && (
              <Tappable
                aria-label={`${strings.outstanding}: ${methodNames[method]}`}
                onPress={() => setValue(`split.${method}`, outstanding, { shouldDirty: true })}
              >
                <Chip label={strings.outstanding} tone="accent" />
              </Tappable>
            )
          }
        />
      ))}
      <Fact label={strings.outstanding} value={format.money(outstanding)} />
      {split.cash > 0 && whenCash}
    </>
  );
}
