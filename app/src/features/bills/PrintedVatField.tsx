import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../ui/format';
import { NumberField } from '../../ui/forms/NumberField';
import { totalsOf } from '../documents/documentForm';
import type { BillForm } from './billForm';
import { strings } from './strings';

export function PrintedVatField(): ReactNode {
  const format = useFormat();
  const { company } = useProfile();
  const { control } = useFormContext<BillForm>();
  const [lines, vatRate, pricesIncludeVat] = useWatch({
    control,
    name: ['lines', 'vatRate', 'pricesIncludeVat'],
  });
  const calculated = format.money(totalsOf({ lines, vatRate, pricesIncludeVat }).vat);

  return (
    <NumberField
      control={control}
      name="printedVat"
      kind="money"
      label={strings.printedVat}
      endsTyping
      hint={company.vatRegistered ? strings.printedVatHint(calculated) : strings.vatIsCost}
    />
  );
}
